import { createSessions } from './features/accounts/sessions.js';
import { doorRecord } from './features/door/doorRecord.js';
import { createEventIndex } from './features/eventIndex/eventIndex.js';
import { createPushGateway } from './features/notifications/pushGateway.js';
import { createTicketWriter } from './features/tickets/writer.js';
import { openDatabase } from './platform/database/open.js';
import { createJobs } from './platform/jobs.js';
import { createMailer } from './platform/mail.js';
import { createMailQueue } from './platform/mailQueue.js';
import { createSockets } from './platform/sockets.js';
import { createFanOuts } from './workflows/fanOuts.js';
import { mailHooks } from './workflows/mail.js';

/** The long-lived parts that routes share. */
export async function openServices(config, { log, print }) {
  const { db, bus } = await openDatabase(config, log);
  const services = { config, log, print, db, bus };
  services.mail = createMailer(services);
  services.sockets = createSockets(services);
  services.jobs = createJobs(services);
  services.mailQueue = createMailQueue(services, mailHooks(services));
  services.sessions = createSessions(services);
  services.writer = createTicketWriter(services);
  services.doorRecord = doorRecord;
  services.eventIndex = createEventIndex(services);
  services.push = createPushGateway(services);
  services.fanOuts = createFanOuts(services);

  services.close = async () => {
    await services.mailQueue.close();
    await services.jobs.stop();
    await services.fanOuts.idle();
    await services.writer.idle();
    services.mail.close();
    await bus.close();
    await db.destroy();
  };
  return services;
}
