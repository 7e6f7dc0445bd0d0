import type { ReactNode } from 'react';
import type { ColorName } from '../../theme/colors';
import { IconBadge } from '../common/Badge';
import { Card } from '../common/Card';
import type { IconName } from '../common/Icon';
import { Fill, Row } from '../common/Layout';
import { Text } from '../common/Text';

type SummaryCardProps = {
  icon: IconName;
  color?: ColorName;
  label: string;
  value: string;
  detail?: string;
  children?: ReactNode;
  testID?: string;
};

export function SummaryCard({
  icon,
  color,
  label,
  value,
  detail,
  children,
  testID,
}: SummaryCardProps) {
  return (
    <Card $gap="md">
      <Row testID={testID} $gap="md" accessible>
        <IconBadge icon={icon} color={color} />
        <Fill>
          <Text variant="label">{label}</Text>
          <Text variant="title" weight="extraBold">
            {value}
          </Text>
          {detail ? (
            <Text variant="caption" color="muted" numberOfLines={2}>
              {detail}
            </Text>
          ) : null}
        </Fill>
      </Row>
      {children}
    </Card>
  );
}
