import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MarkInput } from '../../../domain/marks/entryState';
import { isMeasured } from '../../../domain/marks/types';
import type { ScoredRow } from '../../../domain/scorecard/summarizeScorecard';
import { useProfile } from '../../../hooks/useProfile';
import { formatRowName } from '../../../i18n/formatEquipment';
import { joinDetails } from '../../../i18n/formatText';
import { describeRow } from '../../calculator/describeRow';
import { GroupBar } from '../../marks/GroupBar';
import { MarkRow } from '../../marks/MarkRow';

type DisciplineMarkRowProps = Pick<ScoredRow, 'parameters' | 'entry' | 'points'> & {
  index: number;
  isHandTimed: boolean;
  isActive: boolean;
  input: MarkInput | null;
  onSelect: (index: number) => void;
};

/** A row of a competitor's scorecard. Unlike the calculator's, it has no targets or notes. */
export const DisciplineMarkRow = memo(function DisciplineMarkRow({
  index,
  onSelect,
  ...rowProps
}: DisciplineMarkRowProps) {
  const { t } = useTranslation();
  const units = useProfile((profile) => profile.units);
  const { parameters, entry, points, input } = rowProps;

  return (
    <MarkRow
      {...rowProps}
      id={parameters.discipline.id}
      title={formatRowName(parameters)}
      detail={joinDetails(
        entry && points === null && t('calculator.row.afterWithdrawal'),
        describeRow(!input && isMeasured(entry) ? entry : undefined, parameters, units),
      )}
      leading={<GroupBar $group={parameters.discipline.group} />}
      onPress={() => onSelect(index)}
    />
  );
});
