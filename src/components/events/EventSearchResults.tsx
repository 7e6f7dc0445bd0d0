import { memo } from 'react';
import { searchEvents } from '../../data/searchEvents';
import type { CombinedEvent } from '../../domain/events/types';
import { useProfile } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { EmptyState } from '../common/EmptyState';
import { VirtualList } from '../common/VirtualList';
import { EventRow } from './EventRow';
import { useSelectedCountry } from './useSelectedCountry';

type EventSearchResultsProps = {
  query: string;
  onSelect: (event: CombinedEvent) => void;
  onClear: () => void;
};

export const EventSearchResults = memo(function EventSearchResults({
  query,
  onSelect,
  onClear,
}: EventSearchResultsProps) {
  const sex = useProfile((profile) => profile.sex);
  const { country } = useSelectedCountry();
  const events = searchEvents(query, { sex, countryCode: country?.id });
  const title = t('events.matchCount', { count: events.length });

  return (
    <VirtualList
      sections={[{ key: 'matches', title, data: events }]}
      renderRow={(event) => <EventRow event={event} onSelect={onSelect} />}
      emptyState={
        <EmptyState
          icon="search"
          title={t('events.noMatch.title')}
          message={t('events.noMatch.message')}
          action={{ label: t('events.noMatch.action'), onPress: onClear }}
        />
      }
    />
  );
});
