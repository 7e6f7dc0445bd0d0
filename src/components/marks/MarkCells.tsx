import styled from 'styled-components/native';
import { previewEntry } from '../../domain/marks/entryState';
import { formatEntry } from '../../domain/marks/formatMark';
import type { MarkEntry } from '../../domain/marks/types';
import { scoreMark, type ScoringParameters } from '../../domain/scoring/scoreMark';
import { useRowInput } from '../../hooks/useEntryRow';
import type { EntryStore } from '../../hooks/useMarkEntry';
import { BLANK_TEXT } from '../../i18n/formatText';
import { Text } from '../common/Text';
import { MarkInputText } from './MarkInputText';

export const POINTS_COLUMN_WIDTH = 50;

export type MarkCellsProps = {
  /** The suffix of the testIDs `row-`, `mark-` and `points-`. */
  id: string;
  parameters: ScoringParameters;
  entry: MarkEntry | undefined;
  points: number | null;
  /** The timing that typed input is previewed with. */
  isHandTimed: boolean;
  entryStore: EntryStore;
  index: number;
};

const Points = styled(Text)`
  min-width: ${POINTS_COLUMN_WIDTH}px;
`;

/** A row's mark and points, or the preview of its input. Typing a digit renders only this. */
export function MarkCells({
  id,
  parameters,
  entry,
  points,
  isHandTimed,
  entryStore,
  index,
  isActive,
}: MarkCellsProps & { isActive: boolean }) {
  const input = useRowInput(entryStore, index);
  const { discipline } = parameters;
  const preview = input && previewEntry(input, discipline);
  const previewPoints = preview && scoreMark(preview.mark, parameters, isHandTimed);
  const markTextProps = { testID: `mark-${id}`, variant: 'heading', weight: 'semiBold' } as const;

  return (
    <>
      {input || (isActive && !entry) ? (
        <MarkInputText {...markTextProps} text={input?.text ?? ''} discipline={discipline} />
      ) : (
        <Text {...markTextProps} color={entry ? 'text' : 'muted'} isNumeric>
          {entry ? formatEntry(entry, discipline.kind) : BLANK_TEXT}
        </Text>
      )}
      <Points
        testID={`points-${id}`}
        variant="heading"
        weight="extraBold"
        align="right"
        color={input || points === null ? 'muted' : 'text'}
        isNumeric
      >
        {(input ? previewPoints : points) ?? BLANK_TEXT}
      </Points>
    </>
  );
}
