import nodemailer from 'nodemailer';

/** Under Postfix's default of 50 for one client. */
export const MAX_CONNECTIONS = 48;
const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

/** nodemailer's options. The URL's query may change the numbers. */
export function transportOptions(url) {
  const { username, hostname } = new URL(url);
  return {
    url,
    pool: true,
    maxConnections: MAX_CONNECTIONS,
    // Otherwise a password goes in clear when STARTTLS is not offered.
    requireTLS: Boolean(username) && !LOOPBACK.test(hostname),
    dnsTimeout: 10_000,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 60_000,
    idleTimeout: 20_000,
  };
}

const senderOf = config =>
  config.mailFrom ?? `Foyer <no-reply@${new URL(config.publicUrl).hostname}>`;

// RFC 3463: no such mailbox or domain, a bad address, moved, no mail service.
const BAD_RECIPIENT = /^5\d\d[ -]5\.1\.(1|2|3|6|10)\b/;
const HAS_STATUS = /^\d{3}[ -]\d\.\d+\.\d+/;
const NAMES_RECIPIENT =
  /no such (user|mailbox|recipient)|(user|recipient) unknown|unknown (user|recipient)/i;

/**
 * Postfix reports a refused sender, login, quota or relay at RCPT TO as well,
 * and those pass once the operator has mended the set-up.
 */
export const isRecipientAtFault = ({ command, responseCode, response }) =>
  command === 'RCPT TO' &&
  responseCode >= 500 &&
  (HAS_STATUS.test(response) ? BAD_RECIPIENT : NAMES_RECIPIENT).test(response);

/** Whether any other mail would fail in the same way just now. */
export const isRelayDown = ({ code, syscall }) =>
  syscall === 'connect' || ['EDNS', 'ETLS', 'EAUTH'].includes(code);

export function createMailer({ config }) {
  const openPool = () => ({
    sending: 0,
    transport: nodemailer.createTransport(transportOptions(config.smtpUrl), {
      from: senderOf(config),
    }),
  });
  let current = config.smtpUrl && openPool();

  async function send(message) {
    const pool = current;
    pool.sending += 1;
    try {
      return await pool.transport.sendMail(message);
    } catch (error) {
      // After a few refusals Postfix slows a connection to a reply a second.
      // nodemailer cannot drop just that one, so later mail gets new ones.
      if (error.responseCode && pool === current) current = openPool();
      throw error;
    } finally {
      pool.sending -= 1;
      if (pool !== current && pool.sending === 0) pool.transport.close();
    }
  }

  return {
    enabled: Boolean(current),
    send,
    close: () => current && current.transport.close(),
  };
}
