import type { ColorName } from '../../theme/colors';
import { Badge } from '../common/Badge';
import { Text } from '../common/Text';

export function NumberBadge({ number, color }: { number: number; color: ColorName }) {
  return (
    <Badge $color={color}>
      <Text weight="bold" maxFontSizeMultiplier={1.2} isNumeric>
        {number}
      </Text>
    </Badge>
  );
}
