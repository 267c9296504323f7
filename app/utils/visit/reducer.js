// A visit is one ticket's time on the screen, from its scan to its dismissal.
import { replaceEqualDeep } from '@tanstack/react-query';
import { expressCommand, staysUp } from './rules';

/**
 * @typedef {object} Visit
 * @property {number} id
 * @property {string} ref the door's handle on the ticket
 * @property {object} card what staff see, which stands still while `isBusy`
 * @property {number | null} expressUntil Express may act on it until then
 * @property {string} [code] a new walk-up's code, for its QR
 * @property {boolean} [isCrowded] other scans were already waiting behind it
 * @property {boolean} [isBusy] a command has no answer yet
 * @property {boolean} [hasActed] a command was run
 * @property {boolean} [isExpress] and the last one by Express
 * @property {boolean} [admitted] a check-in was confirmed during this visit
 * @property {boolean} [left] an exit was
 * @property {boolean} [gave] a handout was
 * @property {object[]} [served] the party as it was before Give for all
 * @property {{ reason: string, subject?: string, partly?: boolean }} [refusal]
 *   the last command's; `partly` if some of it stands
 */

// How long Express waits for a ticket that is not on the list yet. Any later,
// and its guest may have been sent away.
const EXPRESS_WAITS_MS = 10_000;

/** `scans` are `{ text, ref }`, and wait for the card to be free. */
export const noVisit = setting => ({
  setting,
  isBlocked: false,
  scans: [],
  lastId: 0,
  visit: null,
});

// Neither changes what a listed ticket's card shows, so neither may redraw it.
const shownOf = ({ busy, serverConfirmed, ...card }) =>
  card.ticket ? card : { ...card, serverConfirmed };

function withCard(visit, card, setting) {
  // A ticket that Express stopped for, or found inside, waits for a tap even
  // if it is then paid or undone.
  const isStopped = card.ticket && !expressCommand(card, setting);
  return {
    ...visit,
    card: shownOf(card),
    expressUntil: isStopped ? null : visit.expressUntil,
  };
}

function open(state, { card, ...fields }) {
  const id = state.lastId + 1;
  const visit = { id, expressUntil: null, ...fields };
  return { ...state, lastId: id, visit: withCard(visit, card, state.setting) };
}

const change = (state, fields) => ({
  ...state,
  visit: { ...state.visit, ...fields },
});

const STEPS = {
  scanned: (state, { text, ref }) =>
    state.scans.some(scan => scan.text === text)
      ? state
      : { ...state, scans: [...state.scans, { text, ref }] },

  scanShown(state, { card, now }) {
    const [{ ref }, ...scans] = state.scans;
    const expressUntil = state.setting.isExpress
      ? now + EXPRESS_WAITS_MS
      : null;
    const isCrowded = scans.length > 0;
    return open({ ...state, scans }, { ref, card, expressUntil, isCrowded });
  },

  opened: (state, { visit }) => open(state, visit),

  dismissed: state => (state.visit?.isBusy ? state : { ...state, visit: null }),

  blocked: (state, { isBlocked }) => ({ ...state, isBlocked }),

  doorChanged(state, { card, setting }) {
    const { visit } = state;
    // The door already counts an action that is still asking, and staff must
    // not see its effect before it is confirmed.
    if (visit?.isBusy) return state;
    // What was scanned on the way in must not be taken for an exit.
    const hasMoved = ['stationId', 'job'].some(
      name => setting[name] !== state.setting[name],
    );
    if (hasMoved) return { ...state, setting, scans: [], visit: null };
    return {
      ...state,
      setting,
      visit: visit && withCard(visit, card, setting),
    };
  },

  started: (state, { isExpress }) =>
    change(state, {
      isBusy: true,
      hasActed: true,
      expressUntil: null,
      isExpress,
    }),

  answered: (state, { id, card, outcome }) =>
    state.visit?.id === id
      ? change(state, { ...outcome, isBusy: false, card: shownOf(card) })
      : state,
};

/** Whatever an event leaves unchanged stays the same object. */
export const visitReducer = (state, event) =>
  replaceEqualDeep(state, STEPS[event.type](state, event));

export const isHeld = ({ visit, setting }) =>
  Boolean(visit) && staysUp(visit, setting);

/** The waiting scan that may take the screen now. */
export function nextScan(state) {
  const { scans, visit, isBlocked } = state;
  if (isBlocked || scans.length === 0) return null;
  const isSameTicket = scans[0].ref === visit?.ref && !visit.isBusy;
  return isSameTicket || !isHeld(state) ? scans[0] : null;
}

/** The command that Express runs now. */
export const nextCommand = ({ visit, setting, isBlocked }, now) =>
  !isBlocked && visit?.expressUntil > now
    ? expressCommand(visit.card, setting)
    : null;
