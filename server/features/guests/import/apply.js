// Carries out a plan in short commits, so that doors keep their turn. Each one
// looks again at what it changes: the plan is seconds old, and the same file
// may be on its way in from another tab.
import { pluck } from '../../../platform/database/rows.js';
import { cancelAndTell } from '../../tickets/cancel.js';
import { issueTickets } from '../../tickets/issue.js';
import { createNotices } from '../../tickets/notices.js';
import { findTickets } from '../../tickets/queries.js';
import { changeList } from '../change.js';
import { sliced } from '../slices.js';
import { findNewCells, noteCells } from './cells.js';
import { drawGroupedCodes } from './codes.js';
import { changesAnswers, findOwnTickets, whyNotUpdated } from './plan.js';
import { findImported } from './rows.js';

const RACES = { not_found: 'unknown_level' };

const sizeOf = item => item.attendees?.length ?? 1;
const sizeOfAll = items => items.reduce((sum, item) => sum + sizeOf(item), 0);

/**
 * Gives `{ added, updated, cancelled, problems }`. The problems are rows whose
 * place or barcode was taken meanwhile. `onProgress` hears of each slice's size.
 */
export async function applyPlan(services, request, plan, options, onProgress) {
  const notices = createNotices(services);
  const by = request.user;
  const nextCode = await drawGroupedCodes(sizeOfAll(plan.orders));

  async function cancel(commit, event, ticketIds) {
    const tickets = await findTickets(commit.trx, ticketIds);
    return {
      cancelled: await cancelAndTell(services, commit, { event, tickets, by }),
    };
  }

  /** Gives the `entries` with their new cells, now remembered, and their `tickets`. */
  async function takeCells({ trx }, event, planned) {
    const ids = pluck(planned, 'ticketId');
    const tickets = await findOwnTickets(trx, event.id, ids);
    const entries = planned
      .filter(entry => !whyNotUpdated(entry, tickets.get(entry.ticketId)))
      .map(await findNewCells(trx, planned));
    await noteCells(trx, entries);
    return { entries, tickets };
  }

  async function update(commit, event, planned) {
    const { entries, tickets } = await takeCells(commit, event, planned);
    const rows = entries.flatMap(entry => {
      const ticket = tickets.get(entry.ticketId);
      if (!changesAnswers(entry, ticket)) return [];
      return {
        id: ticket.id,
        answers: { ...ticket.answers, ...entry.answers },
      };
    });
    await commit.updateTickets(rows);
    const changed = await findTickets(commit.trx, pluck(rows, 'id'));
    await notices.changed(commit, changed);
    return { updated: rows.length };
  }

  async function add(commit, event, planned) {
    const hashes = pluck(pluck(planned, 'attendees').flat(), 'rowHash');
    const { imported } = await findImported(commit.trx, event.id, hashes);
    const orders = planned
      .map(({ levelId, paymentStatus, attendees }) => ({
        levelId,
        paymentStatus,
        attendees: attendees
          .filter(({ rowHash }) => !imported.has(rowHash))
          .map(guest => ({ drawnCode: nextCode(), ...guest })),
      }))
      .filter(({ attendees }) => attendees.length > 0);
    const tickets = [];
    const problems = [];
    (await issueTickets(commit, orders)).forEach((outcome, at) => {
      if (outcome instanceof Error) {
        const error = RACES[outcome.word] ?? outcome.word;
        const { levelId, attendees } = orders[at];
        const level = request.event.levels.find(({ id }) => id === levelId);
        for (const { line, name } of attendees) {
          problems.push({ line, name, error, value: level.name });
        }
      } else tickets.push(...outcome.tickets);
    });
    await notices.added(commit, { event, tickets, by, mail: options.mail });
    return { added: tickets.length, problems };
  }

  const done = { added: 0, updated: 0, cancelled: 0, problems: [] };
  const steps = [
    [cancel, options.cancelRefunded ? plan.refunded.values() : []],
    [update, plan.updates],
    [add, plan.orders],
  ];
  const { db } = services;
  for (const [step, items] of steps) {
    for (const slice of await sliced(db, request.event.id, items, sizeOf)) {
      const { problems = [], ...counts } = await changeList(
        services,
        request,
        (commit, event) => step(commit, event, slice),
      );
      done.problems.push(...problems);
      for (const [key, count] of Object.entries(counts)) done[key] += count;
      onProgress(sizeOfAll(slice));
    }
  }
  for (const slice of await sliced(db, request.event.id, plan.agreeing)) {
    await changeList(services, request, (commit, event) =>
      takeCells(commit, event, slice),
    );
  }
  return done;
}
