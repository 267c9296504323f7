// What the door knows of tickets, for the features below it. They get it as
// `services.doorRecord`, and never read the door's tables.
import { foldTicket, statusOf } from '../../../rules/door/fold.js';
import { checklist } from '../../../rules/door/verdict.js';
import { pluck } from '../../platform/database/rows.js';
import { fieldConflict } from '../../platform/errors.js';
import { newlyFlagged } from './edits.js';
import { refold } from './flags.js';
import { recordsOf, sceneOf, stateOf } from './records.js';
import { loadSetup } from './setup.js';

export const doorRecord = {
  /** Copies of these rows of `tickets`, with what their actions add up to. */
  async of(db, tickets) {
    const rulesOf = new Map();
    for (const eventId of new Set(pluck(tickets, 'eventId'))) {
      rulesOf.set(eventId, (await loadSetup(db, eventId)).rules);
    }
    const records = await recordsOf(db, tickets);
    const byId = new Map(records.map(record => [record.ticket.id, record]));
    return tickets.map(ticket => {
      const scene = sceneOf(rulesOf.get(ticket.eventId), byId.get(ticket.id));
      const { rules, state } = scene;
      const seen = {
        checkedInAt: state.checkin?.at ?? null,
        checkedInBy: state.checkin?.byUserId ?? null,
        itemsGiven: Object.keys(state.given).length > 0,
        items: checklist(scene),
        door: { rules, state },
        // Node 20 is many times slower to build an object that starts so.
        ...ticket,
      };
      seen.status = statusOf(state);
      return seen;
    });
  },

  /** Call before a ticket's level is changed: that may not flag what is past. */
  async changeLevel(commit, ticket, levelId) {
    const { rules } = await loadSetup(commit.trx, commit.eventId);
    const [record] = await recordsOf(commit.trx, [ticket]);
    const moved = { ticket: { ...ticket, levelId }, actions: record.actions };
    const [handout] = newlyFlagged(
      record.actions,
      stateOf(rules, record),
      foldTicket(rules, moved.ticket, moved.actions),
    );
    if (handout) {
      const limit = rules.itemsById.get(handout.promoItemId).name;
      throw fieldConflict({ levelId: { problem: 'item_handed_out', limit } });
    }
    await refold(commit, rules, [moved]);
  },
};
