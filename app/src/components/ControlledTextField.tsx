import type { ReactElement } from 'react';
import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface ControlledTextFieldProps<Input extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'ref' | 'value' | 'onChangeText' | 'onBlur' | 'errorMessage'
> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}

/** A `TextField` bound to the react-hook-form field `name`. `form.setFocus(name)` focuses it. */
export function ControlledTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: ControlledTextFieldProps<Input, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...fieldProps}
          ref={field.ref}
          value={String(field.value ?? '')}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          errorMessage={fieldState.error?.message}
        />
      )}
    />
  );
}
