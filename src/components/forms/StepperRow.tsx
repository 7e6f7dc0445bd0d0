import styled from 'styled-components/native';
import { useAnnounceChange } from '../../hooks/useAnnounceChange';
import { t } from '../../i18n';
import { getColor } from '../../theme/colors';
import { radii } from '../../theme/tokens';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';

type StepperRowProps = {
  title: string;
  subtitle?: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
  testID?: string;
};

const Stepper = styled(Row)`
  border-radius: ${radii.pill}px;
  background-color: ${getColor('raised')};
`;

const Value = styled(Text)`
  min-width: 44px;
`;

export function StepperRow({
  title,
  subtitle,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
  testID,
}: StepperRowProps) {
  useAnnounceChange(formatValue(value));
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Stepper>
          <IconButton
            icon="remove"
            size={20}
            label={t('common.decrease', { label: title })}
            disabled={value <= min}
            onPress={() => onChange(Math.max(min, value - step))}
          />
          <Value testID={testID} variant="heading" align="center" isNumeric>
            {formatValue(value)}
          </Value>
          <IconButton
            icon="add"
            size={20}
            label={t('common.increase', { label: title })}
            disabled={value >= max}
            onPress={() => onChange(Math.min(max, value + step))}
          />
        </Stepper>
      }
    />
  );
}
