import {
  boolean,
  id,
  idParams,
  object,
  pageQuery,
} from '../../../rules/fields.js';
import { exportName } from '../../../rules/guests.js';
import { sendCsv } from '../../platform/csv.js';
import * as answers from './answers.js';
import { listFlags, markFlag } from './flags.js';
import { LOG_HEADER, logPages } from './log.js';
import { summarize } from './summary.js';

const MANAGE = { access: 'manage' };

export function addOverviewRoutes(app, services) {
  const { db } = services;

  app.get(
    '/events/:id/door',
    {
      config: { access: 'workDoor' },
      schema: {
        summary: 'Count arrivals, items, takings, flags and phones at the door',
        params: idParams,
        answer: answers.summary,
      },
    },
    ({ event, user, role }) =>
      services.writer.aheadOfBacklogs(event.id, () =>
        summarize(services, event.id, user, role),
      ),
  );

  app.get(
    '/events/:id/door/flags',
    {
      config: MANAGE,
      schema: {
        summary: 'List the flagged door actions, open or handled, newest first',
        params: idParams,
        querystring: pageQuery.shape({ handled: boolean().default(false) }),
        answer: answers.flags,
      },
    },
    ({ event, query }) => listFlags(db, event.id, query),
  );

  app.put(
    '/events/:id/door/flags/:actionId',
    {
      config: MANAGE,
      schema: {
        summary: 'Mark a flag as handled, or open it again',
        params: idParams.shape({ actionId: id().required() }),
        body: object({ handled: boolean().required() }),
        answer: answers.mark,
      },
    },
    ({ event, params, body }) =>
      markFlag(db, event.id, params.actionId, body.handled),
  );

  app.get(
    '/events/:id/door/log.csv',
    {
      config: MANAGE,
      schema: { summary: 'Export every door action as CSV', params: idParams },
    },
    ({ event }, reply) =>
      sendCsv(
        reply,
        exportName(event, 'door-log', 'csv'),
        LOG_HEADER,
        logPages(db, event.id),
      ),
  );
}
