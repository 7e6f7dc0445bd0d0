import styled from 'styled-components/native';
import { BLANK_TEXT } from '../../i18n/formatText';
import { getColor } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import { Text } from '../common/Text';
import { formatBib } from './formatCompetition';

const Container = styled.View`
  min-width: 36px;
  max-width: 84px;
  padding: ${spacing.xs}px;
  border-radius: ${spacing.sm}px;
  background-color: ${getColor('raised')};
`;

export function BibBadge({ bib }: { bib: string }) {
  return (
    <Container aria-hidden={bib === ''}>
      <Text
        variant="caption"
        weight="bold"
        align="center"
        color={bib === '' ? 'muted' : 'text'}
        aria-label={formatBib(bib) ?? undefined}
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
        isNumeric
      >
        {bib || BLANK_TEXT}
      </Text>
    </Container>
  );
}
