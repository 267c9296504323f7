import { idParams, pageQuery, wholeNumber } from '../../../rules/fields.js';
import { buyerParams } from '../../../rules/tickets.js';
import { fetchPage } from '../../platform/database/paging.js';
import {
  blockBuyer,
  cancelBought,
  selectBlocked,
  unblockBuyer,
} from './buyers.js';
import { BLOCKED, BLOCKED_PAGE, CANCELLED } from './shapes.js';

const BUYERS_PER_PAGE = 1000;
const config = { access: 'manage' };

export function addBuyerRoutes(app, services) {
  const { db } = services;

  app.post(
    '/events/:id/buyers/:buyerId/cancel',
    {
      config,
      schema: {
        summary: "Cancel all of one buyer's tickets that were not transferred",
        params: buyerParams,
        answer: CANCELLED,
      },
    },
    async ({ event, user, params: { buyerId } }) => ({
      cancelled: await cancelBought(services, { event, buyerId, by: user }),
    }),
  );

  app.put(
    '/events/:id/blocked-buyers/:buyerId',
    {
      config,
      schema: {
        summary: 'Stop a buyer from ordering or accepting tickets of my event',
        params: buyerParams,
        answer: BLOCKED,
      },
    },
    async ({ event, params }) => {
      await blockBuyer(services, event.id, params.buyerId);
      return { blocked: true };
    },
  );

  app.delete(
    '/events/:id/blocked-buyers/:buyerId',
    {
      config,
      schema: {
        summary: 'Let a buyer order again',
        params: buyerParams,
        answer: BLOCKED,
      },
    },
    async ({ event, params }) => {
      await unblockBuyer(db, event.id, params.buyerId);
      return { blocked: false };
    },
  );

  app.get(
    '/events/:id/blocked-buyers',
    {
      config,
      schema: {
        summary: "List my event's blocked buyers",
        params: idParams,
        querystring: pageQuery.shape({
          limit: wholeNumber(1, BUYERS_PER_PAGE).default(BUYERS_PER_PAGE),
        }),
        answer: BLOCKED_PAGE,
      },
    },
    async ({ event, query }) => {
      const { rows, cursor } = await fetchPage(selectBlocked(db, event.id), {
        ...query,
        by: ['users.id'],
      });
      return { buyers: rows, cursor };
    },
  );
}
