import { randomUUID } from 'node:crypto';
import { inCommit } from '../platform/database/inCommit.js';
import { SWEEP_JOB } from '../workflows/eventSweep.js';
import { FAN_OUT_JOB } from '../workflows/fanOuts.js';
import { startServer } from './server.js';
import { startSmtp } from './smtp.js';

export const newAddress = (start = '') => `${start}${randomUUID()}@example.com`;

export const addresses = (count, start) =>
  Array.from({ length: count }, () => newAddress(start));

/** Queues a plain mail to each address, as caused by a user. */
export const queueMail = ({ services }, by, list, fields) =>
  inCommit(services, commit =>
    services.mailQueue.add(
      commit,
      list.map(to => ({ to, by, subject: 'Hi', text: 'Hi', ...fields })),
    ),
  );

/** Resolves once everyone who is to be told has been. */
export async function settle({ services }) {
  await services.jobs.runNow(SWEEP_JOB);
  await services.jobs.runNow(FAN_OUT_JOB);
  await services.fanOuts.idle();
  await services.mailQueue.flush();
}

/** A server with an SMTP server of its own, as `smtp`. */
export async function startMailingServer(settings) {
  const smtp = await startSmtp();
  const server = await startServer({ SMTP_URL: smtp.url, ...settings });
  return {
    ...server,
    smtp,
    async close() {
      await server.close();
      await smtp.close();
    },
  };
}

export const readCalendar = text =>
  Object.fromEntries(
    text
      .replace(/\r\n[ \t]/g, '')
      .split('\r\n')
      .map(line => line.split(/:(.*)/s, 2)),
  );

/** The mail's calendar entry, by property, or undefined. */
export function calendarIn(mail) {
  const file = mail.attachments.find(it => it.filename === 'event.ics');
  return file && readCalendar(file.content.toString());
}
