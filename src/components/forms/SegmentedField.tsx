import type { OptionControlProps } from '../common/Option';
import { SegmentedControl } from '../common/SegmentedControl';
import { Field, type FieldProps } from './Field';

export function SegmentedField<T extends string | number>(
  props: FieldProps & OptionControlProps<T>,
) {
  return (
    <Field {...props}>
      <SegmentedControl {...props} />
    </Field>
  );
}
