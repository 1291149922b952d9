import { Formik } from 'formik';
import { useAccount } from '../../hooks/account';
import { deleteAccount } from '../../store/session';
import { AppText } from '../common/AppText';
import { ButtonPair } from '../common/Button';
import { FormField } from '../common/FormField';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';

const WORD = 'DELETE';
const isConfirmed = ({ word }) => word.trim() === WORD;

export function DeleteAccountSheet({ onClose }) {
  const account = useAccount();
  return (
    <Formik
      initialValues={{ word: '' }}
      validate={(values) => (isConfirmed(values) ? {} : { word: `Type ${WORD} in capitals` })}
      validateOnBlur={false}
      onSubmit={(_, { setStatus }) => deleteAccount(account).catch((error) => setStatus(error.message))}
    >
      {({ values, status, isSubmitting, submitForm }) => (
        <Sheet title="Delete your account?" onClose={onClose}>
          <AppText tone="soft">
            Your diary, foods, dishes, label photos and profile are removed from the server and from this
            device, and you are signed out. This cannot be undone.
          </AppText>
          <Notice text="Meals already written to your phone's health store stay there. A subscription is not cancelled by this: cancel it in your App Store or Google Play account." />
          <FormField
            name="word"
            label={`Type ${WORD} to confirm`}
            autoCapitalize="characters"
            autoCorrect={false}
            autoComplete="off"
            onSubmitEditing={submitForm}
          />
          {status && <Notice tone="red" icon="alert-circle" text={status} />}
          <ButtonPair
            kind="danger"
            label="Delete everything"
            disabled={!isConfirmed(values)}
            busy={isSubmitting}
            onPress={submitForm}
            onCancel={onClose}
          />
        </Sheet>
      )}
    </Formik>
  );
}
