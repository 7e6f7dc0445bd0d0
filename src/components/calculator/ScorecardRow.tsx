import { memo } from 'react';
import styled from 'styled-components/native';
import { formatDelta } from '../../domain/marks/formatMark';
import type { ScoredRow } from '../../domain/scorecard/summarizeScorecard';
import type { EntryStore } from '../../hooks/useMarkEntry';
import { useProfile } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { formatRowName } from '../../i18n/formatEquipment';
import { BLANK_TEXT, joinDetails } from '../../i18n/formatText';
import { Text } from '../common/Text';
import { MarkRow } from '../marks/MarkRow';
import { DisciplineNotesButton } from '../records/notes/DisciplineNotesButton';
import { describeRow } from './describeRow';
import type { EntryMode } from './useScorecardEntry';

export const TARGET_COLUMN_WIDTH = 50;

const HIGHLIGHT_TONES = { highest: 'positive', lowest: 'negative' } as const;

const TargetColumn = styled.View`
  min-width: ${TARGET_COLUMN_WIDTH}px;
  align-items: flex-end;
`;

function TargetCell({ points, targetPoints }: Pick<ScoredRow, 'points' | 'targetPoints'>) {
  const delta = points === null || targetPoints === null ? null : points - targetPoints;
  return (
    <TargetColumn>
      {delta !== null && (
        <Text variant="caption" weight="bold" color={delta < 0 ? 'negative' : 'positive'} isNumeric>
          {formatDelta(delta)}
        </Text>
      )}
      <Text variant="micro" color="muted" isNumeric>
        {targetPoints ?? BLANK_TEXT}
      </Text>
    </TargetColumn>
  );
}

type ScorecardRowProps = ScoredRow & {
  index: number;
  mode: EntryMode;
  hasTargetColumn: boolean;
  isHandTimed: boolean;
  entryStore: EntryStore;
  onSelect: (index: number) => void;
};

/** Takes the fields of a `ScoredRow` as separate props, so that unchanged rows skip rendering. */
export const ScorecardRow = memo(function ScorecardRow(props: ScorecardRowProps) {
  const units = useProfile((profile) => profile.units);
  const { parameters, target, targetInches, targetPoints } = props;
  const name = formatRowName(parameters);

  const targetEntry =
    target === undefined ? undefined : { mark: target, enteredInches: targetInches };
  const { entry, points, highlight, isHandTimed } =
    props.mode === 'results'
      ? props
      : { entry: targetEntry, points: targetPoints, highlight: null, isHandTimed: false };

  return (
    <MarkRow
      id={parameters.discipline.id}
      title={name}
      detail={joinDetails(
        highlight && t(`calculator.${highlight}`),
        entry && points === null && t('calculator.row.afterWithdrawal'),
        describeRow(entry, parameters, units),
      )}
      tone={highlight ? HIGHLIGHT_TONES[highlight] : 'plain'}
      parameters={parameters}
      entry={entry}
      points={points}
      isHandTimed={isHandTimed}
      entryStore={props.entryStore}
      index={props.index}
      accessory={<DisciplineNotesButton discipline={parameters.discipline} name={name} />}
      trailing={props.hasTargetColumn && <TargetCell points={points} targetPoints={targetPoints} />}
      onPress={() => props.onSelect(props.index)}
    />
  );
});
