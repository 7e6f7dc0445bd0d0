import { valibotResolver } from '@hookform/resolvers/valibot';
import {
  get,
  useForm,
  useWatch,
  type DefaultValues,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import type { GenericSchema } from 'valibot';

/** A form validated by `schema`. Spread `bindField(name)` onto any field component. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: GenericSchema<Input, Output>,
  defaultValues: NoInfer<DefaultValues<Input>>,
) {
  const { control, formState, getFieldState, handleSubmit, setValue } = useForm<
    Input,
    unknown,
    Output
  >({ resolver: valibotResolver(schema), defaultValues });
  const values = useWatch({ control }) as Input;

  function bindField<Name extends FieldPath<Input>>(name: Name) {
    return {
      value: get(values, name) as FieldPathValue<Input, Name>,
      error: getFieldState(name, formState).error?.message,
      onChange: (value: FieldPathValue<Input, Name>) =>
        setValue(name, value, { shouldDirty: true, shouldValidate: formState.isSubmitted }),
    };
  }

  return { values, isDirty: formState.isDirty, control, bindField, handleSubmit };
}
