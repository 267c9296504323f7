import nodemailer from 'nodemailer';

export function createMailer({ config }) {
  const from = `Foyer <no-reply@${new URL(config.publicUrl).hostname}>`;
  const transport =
    config.smtpUrl && nodemailer.createTransport(config.smtpUrl, { from });
  return {
    enabled: Boolean(transport),
    send: message => transport.sendMail(message),
    close: () => transport && transport.close(),
  };
}
