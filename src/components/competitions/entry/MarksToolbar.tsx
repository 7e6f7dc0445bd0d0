import xor from 'lodash/xor';
import { memo } from 'react';
import styled from 'styled-components/native';
import type { Competition } from '../../../domain/competition/types';
import type { Discipline } from '../../../domain/events/types';
import { t } from '../../../i18n';
import { getColor } from '../../../theme/colors';
import { MAX_FIXED_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../../../theme/tokens';
import { Chip } from '../../common/Chip';
import { Fill, Row } from '../../common/Layout';
import { Text } from '../../common/Text';
import { useUpdateCompetition } from '../useCompetitions';
import type { MarkCell } from './useCompetitionEntry';

type MarksToolbarProps = {
  competition: Competition;
  discipline: Discipline;
  cells: MarkCell[];
  onBibSearch: () => void;
};

const Container = styled(Row)`
  min-height: ${MIN_TOUCH_SIZE}px;
  padding: 0 ${spacing.lg}px ${spacing.xs}px;
  border-bottom-width: 1px;
  border-color: ${getColor('border')};
`;

export const MarksToolbar = memo(function MarksToolbar({
  competition,
  discipline,
  cells,
  onBibSearch,
}: MarksToolbarProps) {
  const updateCompetition = useUpdateCompetition(competition.id);
  const enteredCount = cells.filter(({ entry }) => entry).length;

  function toggleHandTiming() {
    updateCompetition(({ handTimedDisciplineIds }) => ({
      handTimedDisciplineIds: xor(handTimedDisciplineIds, [discipline.id]),
    }));
  }

  return (
    <Container $gap="sm">
      <Fill>
        <Text testID="entered-count" variant="label" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
          {t('competitions.marks.entered', { enteredCount, starterCount: cells.length })}
        </Text>
      </Fill>
      {discipline.kind === 'track' && (
        <Chip
          testID="hand-time"
          role="switch"
          label={t('calculator.timing.chip')}
          isSelected={competition.handTimedDisciplineIds.includes(discipline.id)}
          onPress={toggleHandTiming}
        />
      )}
      {cells.some(({ athlete }) => athlete.bib) && (
        <Chip
          testID="bib-search"
          role="button"
          label={t('competitions.bibSearch.title')}
          isSelected={false}
          onPress={onBibSearch}
        />
      )}
    </Container>
  );
});
