import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A local SMTP server that asks for a login and keeps what it receives in `inbox`. */
export async function startMailServer() {
  const inbox = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _, done) =>
      password === 'secret' ? done(null, { user: username }) : done(new Error('Wrong password')),
    async onData(stream, { envelope }, done) {
      inbox.push({
        from: envelope.mailFrom.address,
        to: envelope.rcptTo[0].address,
        raw: await text(stream),
      });
      done();
    },
  });
  const server = smtp.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    inbox,
    settings: {
      SMTP_URL: `smtp://diary:secret@127.0.0.1:${server.address().port}`,
      MAIL_FROM: 'Nutrition Diary <diary@example.test>',
    },
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
