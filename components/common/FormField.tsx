import { type FieldValues, useController, type UseControllerProps } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

type Props<Values extends FieldValues> = Pick<UseControllerProps<Values>, 'control' | 'name' | 'rules'> &
  TextFieldProps;

/** A text field bound to react-hook-form. */
export function FormField<Values extends FieldValues>({ control, name, rules, ...rest }: Props<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}
