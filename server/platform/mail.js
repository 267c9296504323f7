import nodemailer from 'nodemailer';

export function createMailer({ config }) {
  const from =
    config.mailFrom ?? `Foyer <no-reply@${new URL(config.publicUrl).hostname}>`;
  const transport =
    config.smtpUrl && nodemailer.createTransport(config.smtpUrl, { from });
  return {
    enabled: Boolean(transport),
    send: message => transport.sendMail(message),
    close: () => transport && transport.close(),
  };
}
