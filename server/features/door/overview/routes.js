import {
  boolean,
  id,
  idParams,
  object,
  pageQuery,
} from '../../../../rules/fields.js';
import { sendCsv } from '../../../platform/csv.js';
import { findOwnEvent } from '../../events/queries.js';
import { requireStaff } from '../../staff/roles.js';
import { loadSetup } from '../setup.js';
import { listFlags, markFlag } from './flags.js';
import { LOG_HEADER, logPages } from './log.js';
import { summarize } from './summary.js';
import { createTallies } from './tallies.js';

export function addOverviewRoutes(app, { db }) {
  const tallyOf = createTallies(db);
  const ownEvent = ({ params, user }) => findOwnEvent(db, params.id, user.id);

  app.get(
    '/events/:id/door',
    {
      schema: {
        summary: 'Count arrivals, items, flags and phones at the door',
        params: idParams,
      },
    },
    async ({ params, user }) => {
      const setup = await loadSetup(db, params.id);
      const role = await requireStaff(db, setup.event, user.id);
      return { ...(await summarize(db, tallyOf, setup)), role };
    },
  );

  app.get(
    '/events/:id/door/flags',
    {
      schema: {
        summary: 'List the flagged door actions, open or handled, newest first',
        params: idParams,
        querystring: pageQuery.shape({ handled: boolean().default(false) }),
      },
    },
    async request => listFlags(db, (await ownEvent(request)).id, request.query),
  );

  app.put(
    '/events/:id/door/flags/:actionId',
    {
      schema: {
        summary: 'Mark a flag as handled, or open it again',
        params: idParams.shape({ actionId: id().required() }),
        body: object({ handled: boolean().required() }),
      },
    },
    async request => {
      const event = await ownEvent(request);
      const { params, body } = request;
      return markFlag(db, event.id, params.actionId, body.handled);
    },
  );

  app.get(
    '/events/:id/door/log.csv',
    {
      schema: { summary: 'Export every door action as CSV', params: idParams },
    },
    async (request, reply) => {
      const pages = logPages(db, await ownEvent(request));
      return sendCsv(reply, 'door-log.csv', LOG_HEADER, pages);
    },
  );
}
