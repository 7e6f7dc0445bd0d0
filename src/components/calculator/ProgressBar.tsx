import type { ScoredRow } from '../../domain/scorecard/summarizeScorecard';
import type { ColorName } from '../../theme/colors';
import { SegmentBar } from '../common/SegmentBar';

type ProgressBarProps = { rows: ScoredRow[]; blankColor?: ColorName };

/** One segment per row, in its group's colour once the row is done. */
export function ProgressBar({ rows, blankColor = 'border' }: ProgressBarProps) {
  const colors = rows.map((row) =>
    row.points === null ? blankColor : row.parameters.discipline.group,
  );
  return <SegmentBar colors={colors} />;
}
