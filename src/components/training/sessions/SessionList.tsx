import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { searchSessions } from '../../../domain/training/sessions';
import { SESSION_TYPES, type Session } from '../../../domain/training/types';
import { useCollection } from '../../../hooks/useCollection';
import { t } from '../../../i18n';
import { spacing } from '../../../theme/tokens';
import { EmptyState } from '../../common/EmptyState';
import { Fill } from '../../common/Layout';
import { VirtualList } from '../../common/VirtualList';
import { SearchField } from '../../forms/SearchField';

const MIN_SEARCHABLE_COUNT = 9;

const Container = styled(Fill)`
  padding-top: ${spacing.xs}px;
`;

/** The library, grouped by session type. */
export function SessionList({ renderRow }: { renderRow: (session: Session) => ReactElement }) {
  const sessions = useCollection('sessions');
  const [query, setQuery] = useState('');
  const matches = searchSessions(sessions, query);
  const isSearchable = sessions.length >= MIN_SEARCHABLE_COUNT || query !== '';
  const emptyReason = sessions.length === 0 ? 'empty' : 'noMatch';

  const searchField = (
    <SearchField
      testID="session-search"
      placeholder={t('training.library.search')}
      value={query}
      onChange={setQuery}
    />
  );

  return (
    <Container>
      <VirtualList
        sections={SESSION_TYPES.map((type) => ({
          key: type,
          title: t(`training.types.${type}`),
          data: matches.filter((session) => session.type === type),
        }))}
        renderRow={renderRow}
        header={isSearchable ? searchField : undefined}
        emptyState={
          <EmptyState
            icon={emptyReason === 'empty' ? 'barbell' : 'search'}
            title={t(`training.library.${emptyReason}.title`)}
            message={t(`training.library.${emptyReason}.message`)}
          />
        }
      />
    </Container>
  );
}
