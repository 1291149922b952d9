/** Gives `send({to, subject, text})`, or null in production without an SMTP server. */
export function createMailer({ settings, print }) {
  if (settings.SMTP_URL) {
    return async (mail) => {
      const { createTransport } = await import('nodemailer');
      await createTransport(settings.SMTP_URL).sendMail({ ...mail, from: settings.MAIL_FROM });
    };
  }
  return settings.isProduction ? null : async ({ to, subject }) => print(`Mail for ${to}: ${subject}`);
}
