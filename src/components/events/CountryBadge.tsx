import { Badge } from '../common/Badge';
import { Text } from '../common/Text';

export function CountryBadge({ code }: { code: string }) {
  return (
    <Badge $color="jumps" aria-hidden>
      <Text variant="caption" weight="extraBold" maxFontSizeMultiplier={1.2}>
        {code}
      </Text>
    </Badge>
  );
}
