import { memo } from 'react';
import type { ScoredRow } from '../../../domain/scorecard/summarizeScorecard';
import type { EntryStore } from '../../../hooks/useMarkEntry';
import { useProfile } from '../../../hooks/useProfile';
import { t } from '../../../i18n';
import { formatRowName } from '../../../i18n/formatEquipment';
import { joinDetails } from '../../../i18n/formatText';
import { describeRow } from '../../calculator/describeRow';
import { GroupBar } from '../../marks/GroupBar';
import { MarkRow } from '../../marks/MarkRow';

type DisciplineMarkRowProps = Pick<ScoredRow, 'parameters' | 'entry' | 'points'> & {
  index: number;
  isHandTimed: boolean;
  entryStore: EntryStore;
  onSelect: (index: number) => void;
};

/** A row of a competitor's scorecard. Unlike the calculator's, it has no targets or notes. */
export const DisciplineMarkRow = memo(function DisciplineMarkRow({
  onSelect,
  ...rowProps
}: DisciplineMarkRowProps) {
  const units = useProfile((profile) => profile.units);
  const { parameters, entry, points, index } = rowProps;

  return (
    <MarkRow
      {...rowProps}
      id={parameters.discipline.id}
      title={formatRowName(parameters)}
      detail={joinDetails(
        entry && points === null && t('calculator.row.afterWithdrawal'),
        describeRow(entry, parameters, units),
      )}
      leading={<GroupBar $group={parameters.discipline.group} />}
      onPress={() => onSelect(index)}
    />
  );
});
