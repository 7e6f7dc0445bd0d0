import partition from 'lodash/partition';
import styled from 'styled-components/native';
import { isEventId } from '../../../data/events';
import { listSubjectIds } from '../../../data/records/defaults';
import type { HistoryFilter } from '../../../domain/records/history';
import { listYears } from '../../../domain/records/performances';
import { useCollection } from '../../../hooks/useCollection';
import { useOpenSheet } from '../../../hooks/useSheet';
import { t } from '../../../i18n';
import { spacing } from '../../../theme/tokens';
import { Fill, Row } from '../../common/Layout';
import { PickerButton } from '../../forms/PickerField';
import { OptionSheet } from '../../sheets/OptionSheet';
import { useFormatSubject } from '../performances/useFormatSubject';

type HistoryFiltersProps = { value: HistoryFilter; onChange: (filter: HistoryFilter) => void };

const Container = styled(Row)`
  padding-bottom: ${spacing.sm}px;
`;

const SubjectColumn = styled(Fill)`
  flex: 1.4;
`;

/** Offers only the events, disciplines and years that the history contains. */
export function HistoryFilters({ value, onChange }: HistoryFiltersProps) {
  const openSheet = useOpenSheet();
  const profile = useCollection('profile');
  const history = useCollection('historyResults');
  const formatSubject = useFormatSubject();

  function createSubjectOption(id: string | null) {
    return { value: id, label: id === null ? t('records.history.allSubjects') : formatSubject(id) };
  }

  function createYearOption(year: number | null) {
    return { value: year, label: year === null ? t('records.history.allYears') : String(year) };
  }

  function openSubjects() {
    const [eventIds, disciplineIds] = partition(listSubjectIds(history, profile), isEventId);
    openSheet(
      <OptionSheet
        title={t('records.fields.subject')}
        groups={[
          { options: [createSubjectOption(null)] },
          { title: t('records.history.totals'), options: eventIds.map(createSubjectOption) },
          { title: t('records.history.marks'), options: disciplineIds.map(createSubjectOption) },
        ]}
        value={value.subjectId}
        onChange={(subjectId) => onChange({ ...value, subjectId })}
      />,
    );
  }

  function openYears() {
    const years = listYears(history.map(({ date }) => date));
    openSheet(
      <OptionSheet
        title={t('records.fields.year')}
        groups={[{ options: [null, ...years].map(createYearOption) }]}
        value={value.year}
        onChange={(year) => onChange({ ...value, year })}
      />,
    );
  }

  return (
    <Container $gap="sm" $align="flex-start">
      <SubjectColumn>
        <PickerButton
          testID="history-subject"
          label={t('records.fields.subject')}
          valueText={createSubjectOption(value.subjectId).label}
          onPress={openSubjects}
        />
      </SubjectColumn>
      <Fill>
        <PickerButton
          testID="history-year"
          label={t('records.fields.year')}
          valueText={createYearOption(value.year).label}
          onPress={openYears}
        />
      </Fill>
    </Container>
  );
}
