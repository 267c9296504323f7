import { useMutation } from '@tanstack/react-query';
import { markPayments } from '../services/attendees';
import { itemsOwed } from '../utils/visit';

/** Runs the steps in turn, as far as the first refusal. */
async function inTurn(steps) {
  for (const step of steps) {
    const answer = await step();
    if (!answer.confirmed) return answer;
  }
  return { confirmed: true };
}

/** What staff can do from a ticket's card. */
export function useVisitActions({ door, eventId, visit }) {
  const { ref, card, act } = visit;
  const admit = action => () => act(action, { admits: true });
  const payment = useMutation({
    async mutationFn() {
      await markPayments(eventId, {
        registrationIds: [card.ticket.registrationId],
        paymentStatus: 'paid',
      });
      await door.sync();
    },
  });
  return {
    checkIn: admit(() => door.checkIn(ref)),
    checkInAndGiveAll: admit(() => door.checkInAndGiveAll(ref)),
    admitUnverified: admit(() => door.admitUnverified(ref)),
    give: (item, count) =>
      act(() => door.handOut(ref, item.id, count), { subject: item.name }),
    giveAll: () =>
      act(() =>
        inTurn(
          itemsOwed(card).map(
            item => () => door.handOut(ref, item.id, item.owed),
          ),
        ),
      ),
    checkInMate: mate =>
      act(() => door.checkIn(mate.ref), { subject: mate.ticket.holderName }),
    undo: entry => act(() => door.undo(entry)),
    markPaid: payment.mutate,
    isMarkingPaid: payment.isPending,
  };
}
