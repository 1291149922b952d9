import { randomUUID } from 'node:crypto';
import { configure, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import App from '../App';
import { send } from '../src/services/server';
import { saveProfile } from '../src/store/profile';
import { beginSession, useSession } from '../src/store/session';

// What a user does, in the words of the screens.

configure({ asyncUtilTimeout: 30_000 });

export const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));
export const openTab = (name) => press(name, Platform.OS === 'ios' ? 'button' : 'tab');
export const fill = async (label, text) => userEvent.paste(await screen.findByLabelText(label), text);

/** Opens the app on Home, signed in to a new account on the running server. */
export async function openApp() {
  const data = { email: `${randomUUID()}@example.test`, password: 'long enough' };
  await beginSession(await send({ method: 'POST', url: '/auth/signup', data }));
  await saveProfile(useSession.getState().account, {
    goal: 'balanced',
    activity: 'moderate',
    kcalTarget: 2000,
    proteinTargetG: 125,
    carbTargetG: 225,
    fatTargetG: 67,
  });
  render(<App />);
  await screen.findByLabelText('What did you eat?');
}
