import { useProfile } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { formatHurdleHeight } from '../../i18n/formatEquipment';
import { Fill, Row, Stack } from '../common/Layout';
import { Text } from '../common/Text';

type RaceHeadingProps = { title: string; subtitle: string; heightM: number };

export function RaceHeading({ title, subtitle, heightM }: RaceHeadingProps) {
  const units = useProfile((profile) => profile.units);
  return (
    <Row $gap="md" accessible>
      <Fill>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="muted">
          {subtitle}
        </Text>
      </Fill>
      <Stack $align="flex-end">
        <Text variant="label">{t('reference.hurdles.height')}</Text>
        <Text variant="large" isNumeric>
          {formatHurdleHeight(heightM, units)}
        </Text>
      </Stack>
    </Row>
  );
}
