import { Text } from '../common/Text';
import { Sheet } from '../sheets/Sheet';

type LicenseSheetProps = { title: string; subtitle: string; text: string };

export function LicenseSheet({ title, subtitle, text }: LicenseSheetProps) {
  return (
    <Sheet title={title} subtitle={subtitle}>
      <Text testID="license-text" variant="caption">
        {text}
      </Text>
    </Sheet>
  );
}
