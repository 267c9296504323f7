import { itemsToGive, partyToCheckIn, partyToServe } from './card';

const refsOf = party => party.map(guest => guest.ref);
const nameOf = guest => guest.ticket.holderName;
const ADMITTED = { admitted: true };
const GAVE = { gave: true };

const admit = name => (door, visit) => ({
  answer: door[name](visit.ref),
  done: ADMITTED,
});

const give = (door, visit, { item, count, variantId }) => ({
  answer: door.handOut(visit.ref, item.id, count, variantId),
  done: GAVE,
  subject: item.name,
});

/**
 * What a card's controls do, from the visit as staff saw it. Each gives the
 * door's `answer`, what to note on the visit once it is `done`, and the
 * `subject` of a refusal where that is not the ticket's entry.
 */
const COMMANDS = {
  checkIn: admit('checkIn'),
  letInAgain: admit('letInAgain'),
  admitUnverified: admit('admitUnverified'),
  checkInAndGiveAll: admit('checkInAndGiveAll'),
  exit: (door, { ref }) => ({
    answer: door.exit(ref),
    done: { left: true },
    sound: 'left',
  }),
  give,
  giveOne: (door, visit) =>
    give(door, visit, { item: itemsToGive(visit.card)[0], count: 1 }),
  giveAll: (door, { ref }) => ({ answer: door.giveAll(ref), done: GAVE }),
  checkInMate: (door, visit, mate) => ({
    answer: door.checkIn(mate.ref),
    subject: nameOf(mate),
  }),
  exitMate: (door, visit, mate) => ({
    answer: door.exit(mate.ref),
    subject: nameOf(mate),
    sound: 'left',
  }),
  checkInAll(door, visit) {
    const party = partyToCheckIn(visit);
    const done = refsOf(party).includes(visit.ref) ? ADMITTED : {};
    return { answer: door.checkInAll(refsOf(party)), done, party };
  },
  giveForAll(door, visit) {
    const party = partyToServe(visit);
    // A guest whose size staff must still pick is not in the party.
    const isServed = refsOf(party).includes(visit.ref);
    const done = { ...(isServed && GAVE), served: party };
    return { answer: door.giveForAll(refsOf(party)), done, party };
  },
  pay: (door, { ref, card }) => ({
    answer: door.pay(ref),
    subject: nameOf(card),
    isPayment: true,
  }),
  undo: (door, visit, entry) => ({
    answer: door.undo(entry),
    done: entry.action.kind === 'pay' ? {} : { left: false, gave: false },
  }),
};

// An item whose size staff must pick is no refusal: its card still asks for it.
const isRefusal = ({ reason }) => reason !== 'variant_needed';

/** Runs a command, and gives what to note on the visit and which sound to make. */
export async function runCommand(name, door, visit, detail) {
  const command = COMMANDS[name](door, visit, detail);
  const { done, party, subject, isPayment, sound = 'confirmed' } = command;
  const { confirmed, partly, ...answer } = await command.answer;
  const refusals = (
    party && answer.refusals?.length ? answer.refusals : [answer]
  ).filter(isRefusal);
  if (confirmed || refusals.length === 0) {
    return { outcome: { ...done, refusal: null }, sound };
  }
  const refused = party?.filter(guest =>
    refusals.some(({ ref }) => ref === guest.ref),
  );
  const { reason } = refusals[0];
  const refusal = {
    reason: isPayment && reason === 'duplicate' ? 'already_paid' : reason,
    subject: refused?.map(nameOf).join(', ') ?? subject,
    partly: Boolean(partly) && name === 'checkInAndGiveAll',
  };
  return { outcome: { ...(partly && done), refusal }, sound: 'refused' };
}
