import { ButtonPair } from '../common/Button';
import { FieldError } from '../common/TextField';

/** Cancel and Save for a formik form, under the reason why the last try failed. */
export function SaveButtons({ form, label, onCancel }) {
  const isRefused = form.submitCount > 0 && !form.isValid;
  return (
    <>
      <FieldError>
        {isRefused ? (form.errors.form ?? 'Check the fields marked in red.') : form.status}
      </FieldError>
      <ButtonPair label={label} busy={form.isSubmitting} onPress={form.submitForm} onCancel={onCancel} />
    </>
  );
}
