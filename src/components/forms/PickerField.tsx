import styled from 'styled-components/native';
import { t } from '../../i18n';
import { spacing } from '../../theme/tokens';
import { Icon, type IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Fill } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Field, FieldBox, type FieldProps } from './Field';

type PickerFieldProps = FieldProps & {
  valueText: string | null;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
  /** Adds a clear button while there is a value. */
  onClear?: () => void;
  testID?: string;
};

const ValueButton = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm}px;
  padding: ${spacing.md}px;
`;

/** A `PickerField` without the visible label. */
export function PickerButton({
  label,
  error,
  valueText,
  placeholder,
  icon = 'chevron-down',
  onPress,
  onClear,
  testID,
}: PickerFieldProps) {
  const hasValue = valueText !== null;
  const text = valueText ?? placeholder ?? '';

  return (
    <FieldBox $borderColor={error ? 'negative' : 'raised'}>
      <ValueButton testID={testID} aria-label={`${label}, ${text}`} onPress={onPress}>
        <Fill>
          <Text
            weight={hasValue ? 'semiBold' : 'regular'}
            color={hasValue ? 'text' : 'muted'}
            numberOfLines={2}
          >
            {text}
          </Text>
        </Fill>
        {!(onClear && hasValue) && <Icon name={icon} size={18} color="muted" />}
      </ValueButton>
      {onClear && hasValue && (
        <IconButton
          icon="close-circle"
          size={20}
          color="muted"
          label={t('common.clearField', { label })}
          onPress={onClear}
        />
      )}
    </FieldBox>
  );
}

/** A field whose value is chosen in a sheet or dialog. */
export function PickerField(props: PickerFieldProps) {
  return (
    <Field {...props}>
      <PickerButton {...props} />
    </Field>
  );
}
