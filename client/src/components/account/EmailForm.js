import { Formik } from 'formik';
import { useState } from 'react';
import * as z from 'zod';
import { fields } from '../../../../core/fields.js';
import { send } from '../../services/server';
import { beginSession } from '../../store/session';
import { errorsOf } from '../../utils/forms';
import { Button, IconButton } from '../common/Button';
import { FormField } from '../common/FormField';
import { Notice } from '../common/Notice';
import { Segments } from '../common/Segments';

const schema = z.object({ email: fields.email, password: fields.password });
const modes = {
  signup: { label: 'New here', action: 'Create account' },
  login: { label: 'I have an account', action: 'Sign in' },
};

export function EmailForm() {
  const [mode, setMode] = useState('signup');
  const [revealed, setRevealed] = useState(false);
  const submit = (values, { setStatus }) =>
    send({ method: 'POST', url: `/auth/${mode}`, data: schema.parse(values) })
      .then(beginSession)
      .catch((error) => setStatus(error.message));

  return (
    <Formik
      initialValues={{ email: '', password: '' }}
      validate={(values) => errorsOf(schema, values)}
      onSubmit={submit}
    >
      {({ submitForm, isSubmitting, status }) => (
        <>
          <Segments label="Account" options={modes} value={mode} onChange={setMode} />
          <FormField
            name="email"
            label="Email"
            icon="mail-outline"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
          />
          <FormField
            name="password"
            label="Password"
            icon="lock-closed-outline"
            secureTextEntry={!revealed}
            autoCapitalize="none"
            autoComplete={mode === 'signup' ? 'new-password' : 'current-password'}
            onSubmitEditing={submitForm}
            trailing={
              <IconButton
                icon={revealed ? 'eye-off-outline' : 'eye-outline'}
                tone="soft"
                label={revealed ? 'Hide' : 'Show'}
                onPress={() => setRevealed(!revealed)}
              />
            }
          />
          {status && <Notice tone="red" icon="alert-circle" text={status} />}
          <Button label={modes[mode].action} busy={isSubmitting} onPress={submitForm} />
        </>
      )}
    </Formik>
  );
}
