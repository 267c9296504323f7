import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * A real SMTP server on loopback; give its `url` as SMTP_URL. `messages` holds
 * what mailparser makes of each mail, with the envelope's `recipients`. It
 * refuses addresses that start with "bounce".
 */
export async function startSmtp() {
  const messages = [];
  const arrivals = new EventEmitter().setMaxListeners(0);
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, session, done) =>
      done(address.startsWith('bounce') ? new Error('No such user') : null),
    async onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      messages.push({ ...(await simpleParser(stream)), recipients });
      arrivals.emit('mail');
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const sentTo = address =>
    messages.filter(({ recipients }) => recipients.includes(address));
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    messages,
    /** Waits for the `nth` mail to an address. */
    async mailTo(address, nth = 1) {
      while (sentTo(address).length < nth) await once(arrivals, 'mail');
      return sentTo(address)[nth - 1];
    },
    close: () =>
      new Promise(resolve => {
        smtp.close(resolve);
      }),
  };
}
