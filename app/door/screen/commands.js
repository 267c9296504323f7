import pLimit from 'p-limit';
import { walkUpSchema } from '../../../rules/door/actions.js';
import { orderedTime, refusalOf } from '../../../rules/door/arrival.js';
import { check } from '../../../rules/fields.js';
import { drawTicketCode, hashTicketCode } from '../../../rules/ticketCode.js';
import { logIfBug } from '../failures.js';
import { CONFIRMED, refused } from '../outbox/recorder.js';

const partly = outcome =>
  outcome.confirmed ? outcome : { ...outcome, partly: true };

/** What staff do. Each command gives `{ confirmed, reason?, partly? }`. */
export function createCommands(
  ports,
  { current, card, status, counts, placeNow, outbox, recorder, serverClock },
) {
  const { user, newId, randomBytes, log } = ports;
  const sceneOf = ref => current().overlay.sceneOf(ref);
  const turns = new Map();

  /** Commands on one ticket take turns, so a second tap meets the first's result. */
  async function inTurn(ref, command) {
    const key = current().list.withHash(ref)?.id ?? ref;
    const turn = turns.get(key) ?? { limit: pLimit(1), waiting: 0 };
    turns.set(key, turn);
    turn.waiting += 1;
    // The station is the one at which staff tapped.
    const outcome = await turn.limit(command, placeNow()).catch(logIfBug(log));
    turn.waiting -= 1;
    if (turn.waiting === 0) turns.delete(key);
    return outcome ?? refused('bug');
  }

  /**
   * Records actions on one code, unless the phone can already refuse one.
   * `despite` is a reason that staff have chosen to overrule.
   */
  function take(
    ref,
    { stationId },
    wishes,
    { isLive = status().online, despite } = {},
  ) {
    if (status().removed) return refused('staff_removed');
    const scene = sceneOf(ref);
    const actions = wishes.map(wish => {
      const action = {
        id: newId(),
        codeHash: ref,
        at: serverClock.stamp(),
        ...wish,
      };
      // With no id it is the main station's, as a 0.1.0 server has it too.
      if (stationId !== scene.rules.event.id) action.stationId = stationId;
      return { ...action, at: orderedTime(scene, action) };
    });
    for (const action of actions) {
      const placesLeft =
        counts().levels.find(({ id }) => id === action.levelId)?.left ??
        undefined;
      const reason = refusalOf({ ...scene, placesLeft }, action);
      if (reason && reason !== despite) return refused(reason);
    }
    const sender = {
      userId: user.id,
      byName: user.displayName,
      role: scene.role,
    };
    const entries = actions.map(action => ({ ...sender, action }));
    return recorder.record(entries, { isLive, earlier: scene.entries });
  }

  const takeOne = (kind, options) => ref =>
    inTurn(ref, place => take(ref, place, [{ kind }], options));
  const checkIn = takeOne('checkin');

  /** The second half of a command does not wait again for a server that was slow. */
  function followUp(ref, kind) {
    const isSlow = sceneOf(ref).entries.some(
      ({ action }) => action.kind === kind && outbox.isWaiting(action.id),
    );
    return { isLive: status().online && !isSlow };
  }

  /** Items are as the card showed them at the tap, whatever has changed since. */
  async function give(ref, place, items, options) {
    const sized = items.filter(
      item => item.variant || item.variants.length === 0,
    );
    if (sized.length === 0)
      return refused(items.length > 0 ? 'variant_needed' : 'over_limit');
    const handouts = sized.map(({ id, owed, variant }) => ({
      ...{ kind: 'handout', promoItemId: id, count: owed },
      ...(variant && { variantId: variant.id }),
    }));
    const outcome = await take(ref, place, handouts, options);
    return outcome.confirmed && sized.length < items.length
      ? partly(refused('variant_needed'))
      : outcome;
  }
  const itemsOwed = ref => card(ref).items.filter(item => item.owed > 0);

  function giveAll(ref) {
    const items = itemsOwed(ref);
    return inTurn(ref, place => give(ref, place, items));
  }

  async function handOut(ref, id, count = 1, variantId = undefined) {
    if (!Number.isInteger(count) || count < 1) return refused('malformed');
    const item = card(ref).items.find(one => one.id === id) ?? {
      id,
      variants: [],
    };
    const variant = variantId ? { id: variantId } : item.variant;
    return inTurn(ref, place =>
      give(ref, place, [{ ...item, owed: count, variant }]),
    );
  }

  // The items follow the check-in: a refused entry must not use them up.
  function checkInAndGiveAll(ref) {
    const items = itemsOwed(ref);
    return inTurn(ref, async place => {
      const admitted = await take(ref, place, [{ kind: 'checkin' }]);
      if (!admitted.confirmed || items.length === 0) return admitted;
      return partly(await give(ref, place, items, followUp(ref, 'checkin')));
    });
  }

  async function forAll(refs, command) {
    const outcomes = await Promise.all(refs.map(ref => command(ref)));
    const refusals = outcomes.flatMap(({ confirmed, reason }, at) =>
      confirmed ? [] : { ref: refs[at], reason },
    );
    if (refusals.length === 0) return { ...CONFIRMED, refusals };
    const isPartly = outcomes.some(one => one.confirmed || one.partly);
    return {
      ...refused(refusals[0].reason),
      ...(isPartly && { partly: true }),
      refusals,
    };
  }

  // A row may say that its order is paid before the payment itself is here.
  const pay = ref =>
    inTurn(ref, place =>
      sceneOf(ref).state.paymentStatus === 'paid' && status().mayTakePayment
        ? refused('duplicate')
        : take(ref, place, [{ kind: 'pay' }]),
    );

  const admitUnverified = ref =>
    inTurn(ref, place => {
      const { ticket, canAdmitUnverified, checkin, verdict } = card(ref);
      if (ticket || canAdmitUnverified)
        return take(ref, place, [{ kind: 'checkin' }], { despite: 'unknown' });
      if (checkin) return refused('duplicate');
      return refused(verdict === 'other_event' ? verdict : 'unknown');
    });

  const exit = ref =>
    inTurn(ref, place =>
      take(ref, place, [{ kind: 'exit' }], {
        despite: card(ref).canExitUnverified && 'unknown',
      }),
    );

  async function addWalkUp(typed, { checkIn: enters = true } = {}) {
    const { value, fields } = check(walkUpSchema, {
      ...typed,
      email: typed.email?.trim() || undefined,
    });
    if (fields) return { ...refused('malformed'), fields };
    const code = drawTicketCode(randomBytes);
    const ref = hashTicketCode(code);
    return inTurn(ref, async place => {
      const made = await take(ref, place, [
        { kind: 'register', code, ...value },
      ]);
      if (!made.confirmed) return made;
      const hasEntry = enters && place.station.entry !== 'none';
      const admitted = hasEntry
        ? await take(
            ref,
            place,
            [{ kind: 'checkin' }],
            followUp(ref, 'register'),
          )
        : made;
      return { ...partly(admitted), ref, code };
    });
  }

  function confirmUnsettled({ id }) {
    const { asking, ...entry } = outbox.get(id) ?? {};
    if (asking) return recorder.keepAsDone([entry]);
    return entry.action ? CONFIRMED : refused('unknown');
  }

  async function undo({ id, kind, codeHash }, place) {
    if (kind === 'undo') return refused('malformed');
    const undoing = [{ kind: 'undo', undoes: id }];
    if (!outbox.get(id)?.asking) {
      return sceneOf(codeHash).state.undone.has(id)
        ? CONFIRMED
        : take(codeHash, place, undoing);
    }
    // The server may have taken it, so it stays in the log beside its undo.
    const outcome = await take(codeHash, place, undoing, { isLive: false });
    return outcome.confirmed ? confirmUnsettled({ id }) : outcome;
  }

  const onEntry =
    command =>
    ({ action }) =>
      inTurn(action.codeHash, place => command(action, place));
  return {
    ...{
      checkIn,
      checkInAndGiveAll,
      admitUnverified,
      handOut,
      giveAll,
      addWalkUp,
    },
    pay,
    exit,
    // The server would refuse it until the exit arrives from the other phone.
    letInAgain: takeOne('checkin', { isLive: false, despite: 'duplicate' }),
    checkInAll: refs => forAll(refs, checkIn),
    giveForAll: refs =>
      forAll(
        refs.filter(ref => itemsOwed(ref).length > 0),
        giveAll,
      ),
    undo: onEntry(undo),
    confirmUnsettled: onEntry(confirmUnsettled),
  };
}
