import { useState, type Ref } from 'react';
import type { TextInput as NativeTextInput, TextInputProps } from 'react-native';
import { Field, FieldBox, type FieldProps } from './Field';
import { TextInput } from './TextInput';

type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'value' | 'onChange' | 'onFocus' | 'onBlur' | 'style'> & {
    value: string;
    onChange: (value: string) => void;
    ref?: Ref<NativeTextInput>;
  };

export function TextField({
  label,
  isOptional,
  hint,
  error,
  onChange,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? 'accent' : 'raised';

  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={error}>
      <FieldBox $borderColor={error ? 'negative' : validBorderColor}>
        <TextInput
          aria-label={label}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
      </FieldBox>
    </Field>
  );
}
