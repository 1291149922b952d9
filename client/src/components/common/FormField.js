import { useField } from 'formik';
import { TextField } from './TextField';

/** A TextField bound to the surrounding formik form. Its error shows once it was left or the form was submitted. */
export function FormField({ name, ...props }) {
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField(name);
  return (
    <TextField
      value={value}
      onChangeText={setValue}
      onBlur={() => setTouched(true)}
      error={touched && error}
      {...props}
    />
  );
}
