import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { markPayments } from '../../services/api/attendees';
import { itemsOwed } from '../../utils/visit';
import { useStableCallback } from '../common/useStableCallback';

const LONGEST_TAP_MS = 1000;

/** Runs the steps in turn, as far as the first refusal. */
async function inTurn(steps) {
  for (const step of steps) {
    const answer = await step();
    if (!answer.confirmed) return answer;
  }
  return { confirmed: true };
}

function actionsOn({ door, visit: { ref, card, act }, open, dismiss }) {
  const admit = action => () => act(action, { admits: true });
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
    next: dismiss,
    open,
    undo: entry => act(() => door.undo(entry)),
  };
}

/**
 * What staff can do from a ticket's card, as `perform(name, ...details)`. It is
 * one function for all tickets, so what two cards share is not drawn again.
 * `noteTouch` is the card's `onStartShouldSetResponderCapture`.
 */
export function useVisitActions(checkIn) {
  const { id } = checkIn.visit;
  const touch = useRef({ at: 0 });
  return {
    noteTouch() {
      touch.current = { id, at: Date.now() };
      return false;
    },
    perform: useStableCallback((name, ...details) => {
      // A finger that came down on one ticket's card must not act on the next.
      const isRecent = Math.abs(Date.now() - touch.current.at) < LONGEST_TAP_MS;
      if (isRecent && touch.current.id !== id) return;
      actionsOn(checkIn)[name](...details);
    }),
  };
}

export const useMarkPaid = ({ door, eventId, registrationId }) =>
  useMutation({
    async mutationFn() {
      await markPayments(eventId, {
        registrationIds: [registrationId],
        paymentStatus: 'paid',
      });
      await door.sync();
    },
  });
