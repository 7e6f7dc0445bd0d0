import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import * as v from 'valibot';

/**
 * A form validated by `schema`. Spread `bindField(name)` onto any field component. Errors appear
 * after the first submission and then follow each change.
 */
export function useSchemaForm<Input extends object, Output>(
  schema: v.GenericSchema<Input, Output>,
  defaultValues: NoInfer<Input>,
) {
  const [initialValues] = useState(defaultValues);
  const [values, setValues] = useState(defaultValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = v.safeParse(schema, values);
  const issues = isSubmitted ? result.issues : undefined;

  function bindField<Name extends keyof Input>(name: Name) {
    return {
      value: values[name],
      error: issues?.find(({ path }) => path?.[0].key === name)?.message,
      onChange: (value: Input[Name]) => setValues((current) => ({ ...current, [name]: value })),
    };
  }

  function submitValues(onValid: (output: Output) => void) {
    setIsSubmitted(true);
    if (result.success) onValid(result.output);
  }

  function resetValues() {
    setValues(initialValues);
    setIsSubmitted(false);
  }

  return { values, isDirty: !isEqual(values, initialValues), bindField, submitValues, resetValues };
}

export type SchemaForm<Input extends object, Output> = ReturnType<
  typeof useSchemaForm<Input, Output>
>;
