import { getFieldError } from '../../utils/fieldError';
import TextField from './TextField';

/** Binds a `TextField` to the field `name` of a TanStack form. Typing re-renders only this field. */
export default function FormTextField({ form, name, error, ...textFieldProps }) {
  return (
    <form.Field name={name}>
      {(field) => (
        <TextField
          value={field.state.value}
          onChangeText={field.handleChange}
          onBlur={field.handleBlur}
          error={getFieldError(field) ?? error}
          {...textFieldProps}
        />
      )}
    </form.Field>
  );
}
