import type { ColorName } from '../../theme/colors';
import { Badge } from './Badge';
import { Text } from './Text';

export function NumberBadge({ number, color }: { number: number; color: ColorName }) {
  return (
    <Badge $color={color}>
      <Text weight="bold" maxFontSizeMultiplier={1.2} isNumeric>
        {number}
      </Text>
    </Badge>
  );
}
