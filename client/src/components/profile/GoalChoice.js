import { useField } from 'formik';
import { goalLooks } from '../../constants/labels';
import { OptionCards } from '../common/OptionCards';
import { FieldError } from '../common/TextField';

export function GoalChoice() {
  const [{ value }, { error, touched }, { setValue }] = useField('goal');
  return (
    <>
      <OptionCards label="Goal" options={goalLooks} value={value} onChange={setValue} />
      <FieldError>{touched && error}</FieldError>
    </>
  );
}
