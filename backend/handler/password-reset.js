import { randomInt } from 'node:crypto';
import { MINUTE_MS } from '../durations.js';
import { Refusal } from '../errors.js';
import { countResetTry, saveResetCode, takeResetCode } from '../repository/reset-codes.js';
import { deleteSignInsOf } from '../repository/sign-ins.js';
import { findUserByIdentity, updateUser } from '../repository/users.js';
import { hashPassword } from '../service/passwords.js';

const CODE_DIGITS = 8;
export const CODE_MINUTES = 15;
export const TRIES_PER_CODE = 5;

const newCode = () => String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');

const mailWith = (code) => ({
  subject: `Your Nutrition Diary reset code is ${code}`,
  text:
    `Enter ${code} in the app to choose a new password. It works once, for ${CODE_MINUTES} minutes.\n\n` +
    'If you did not ask for it, ignore this message. Your password has not changed.\n',
});

export function createPasswordReset({ db, clock, settings, tokens, signIns, sendMail, background }) {
  async function sendCode(email) {
    const user = await findUserByIdentity(db, 'email', email);
    if (!user) return;
    const code = newCode();
    const expiresAt = clock() + CODE_MINUTES * MINUTE_MS;
    await saveResetCode(db, { userId: user.id, codeHash: tokens.digest(code), expiresAt });
    await sendMail({ to: email, ...mailWith(code) });
  }

  async function useCode(userId, code, passwordHash) {
    const stored = await countResetTry(db, userId);
    if (!stored || stored.tries > TRIES_PER_CODE || stored.expiresAt <= clock()) return false;
    return db.transaction().execute(async (trx) => {
      if (!(await takeResetCode(trx, { userId, codeHash: tokens.digest(code) }))) return false;
      await updateUser(trx, userId, { passwordHash });
      await deleteSignInsOf(trx, userId);
      return true;
    });
  }

  return {
    /** The reply does not wait for the look-up, so neither its words nor its timing show who has an account. */
    request({ email }) {
      if (!sendMail) throw new Refusal(403, 'This server cannot send email. Ask whoever runs it for help.');
      background.run('send a reset code', () => sendCode(email));
      const whereItIs = settings.SMTP_URL ? 'on its way to it' : "printed in the server's console";
      return { message: `If that email has an account, a code is ${whereItIs}.` };
    },

    async confirm({ email, code, password }) {
      const passwordHash = await hashPassword(password);
      const user = await findUserByIdentity(db, 'email', email);
      if (user && (await useCode(user.id, code, passwordHash))) return signIns.begin(user);
      throw new Refusal(400, 'That code is wrong or has expired. Check it, or ask for a new one.', {
        field: 'code',
      });
    },
  };
}
