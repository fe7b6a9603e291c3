import { Controller } from 'react-hook-form';
import TextField from './TextField';

/** A TextField bound to a react-hook-form field. `errorText` shows while the field is invalid. */
const FormField = ({ control, name, errorText, ...textFieldProps }) => (
  <Controller
    control={control}
    name={name}
    render={({ field, fieldState }) => (
      <TextField
        ref={field.ref}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        error={fieldState.invalid ? errorText : undefined}
        {...textFieldProps}
      />
    )}
  />
);

export default FormField;
