import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * A real SMTP server on loopback; give its `url` as SMTP_URL. `messages` holds
 * what mailparser makes of each mail, with the envelope's `recipients`. It
 * refuses addresses that start with "bounce", and never answers for those that
 * start with "hang". `refusals` maps other starts to an answer, such as
 * "450 4.2.0 Later". `options` are smtp-server's.
 */
export async function startSmtp(options) {
  const messages = [];
  const refusals = new Map([['bounce', '550 No such user']]);
  const arrivals = new EventEmitter().setMaxListeners(0);
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, session, done) {
      if (address.startsWith('hang')) return;
      const [, answer] =
        [...refusals].find(([start]) => address.startsWith(start)) ?? [];
      const responseCode = Number(answer?.slice(0, 3));
      done(
        answer && Object.assign(new Error(answer.slice(4)), { responseCode }),
      );
    },
    async onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      messages.push({ ...(await simpleParser(stream)), recipients });
      arrivals.emit('mail');
      done();
    },
    ...options,
  });
  // A client that gives up on a hanging answer resets its connection.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const sentTo = address =>
    messages.filter(({ recipients }) => recipients.includes(address));
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    messages,
    refusals,
    sentTo,
    /** Waits for the `nth` mail to an address. */
    async mailTo(address, nth = 1) {
      const signal = AbortSignal.timeout(60_000);
      while (sentTo(address).length < nth) {
        await once(arrivals, 'mail', { signal });
      }
      return sentTo(address)[nth - 1];
    },
    close: () =>
      new Promise(resolve => {
        smtp.close(resolve);
      }),
  };
}
