import type { DatePickerProps } from '../../src/services/DatePicker';
import { themes } from '../../src/theme/colors';
import { fonts, radii, spacing, textStyles } from '../../src/theme/tokens';

export function BrowserDatePicker({
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  onChange,
}: DatePickerProps) {
  const { colors } = themes[colorScheme];
  return (
    <input
      data-testid="date-input"
      aria-label="Date"
      type="date"
      required
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{
        colorScheme,
        alignSelf: 'stretch',
        padding: spacing.lg,
        border: 'none',
        borderRadius: radii.md,
        background: colors.raised,
        color: colors.text,
        fontFamily: fonts.semiBold,
        fontSize: textStyles.title.size,
      }}
    />
  );
}
