import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { isIssuedAs, priceOf } from '../../../rules/registrations';
import { register } from '../../services/api/tickets';
import { newId } from '../../utils/ids';
import { useLeaveGuard } from '../common/useLeaveGuard';
import { eventKey } from '../events/useEvent';
import { useAttendeesForm } from './useAttendeesForm';
import { useLevelChoice } from './useLevelChoice';
import { useKeepTickets, useShowMyTickets, useTickets } from './useTickets';

export const STEPS = ['level', 'attendees', 'summary'];

/** After any other failure, the order may have been registered unseen. */
export const isRefusal = error => error?.status < 500;

function leftForAccount({ maxPerAccount }, held) {
  const bought = held.filter(
    ({ chosen, transferred }) => chosen && !transferred,
  );
  return Math.max(0, (maxPerAccount ?? Infinity) - bought.length);
}

/** One order for `event`, from the choice of a level to its tickets. */
export function useRegistration(event, { secret, reloadEvent }) {
  const { tickets } = useTickets();
  const keepTickets = useKeepTickets();
  const showMyTickets = useShowMyTickets();
  // Every try has this id, whatever was changed: only one can be registered.
  const [id] = useState(newId);
  const [reached, setReached] = useState(STEPS[0]);
  const [attendees, setAttendees] = useState([]);
  // The server also counts tickets that were passed on, which the phone lacks.
  const [allowed, setAllowed] = useState(Infinity);
  const held = tickets.filter(
    each => each.eventId === event.id && each.status !== 'cancelled',
  );
  const choice = useLevelChoice(event, {
    secret,
    accountLeft: Math.min(allowed, leftForAccount(event, held)),
  });

  const sending = useMutation({
    meta: { changes: [eventKey(event.id)] },
    async mutationFn(level) {
      const body = {
        id,
        eventId: event.id,
        levelId: level.id,
        secret: level.secret,
        ...priceOf(level),
        attendees,
      };
      const { tickets: issued } = await register(body);
      keepTickets(issued.filter(ticket => !ticket.transferred));
      return { isAsAsked: isIssuedAs(body, issued) };
    },
    async onError(error) {
      if (!isRefusal(error)) return;
      const { word, fields = {} } = error;
      await reloadEvent();
      if (word === 'account_limit') setAllowed(fields.attendees.limit);
      if (word === 'malformed' && !fields.attendees) setReached('attendees');
    },
  });

  function goTo(next) {
    sending.reset();
    setReached(next);
  }
  const form = useAttendeesForm(event, choice.quantity, checked => {
    setAttendees(checked);
    goTo('summary');
  });

  const isDone = Boolean(sending.data?.isAsAsked);
  const isSending = sending.isPending || isDone;
  const hasTickets =
    sending.isSuccess ||
    (!sending.isPending && tickets.some(each => each.registrationId === id));
  // The last places may have gone to this very order.
  const mayBeRegistered =
    isSending || (sending.isError && !isRefusal(sending.error));
  const step = choice.fault && !mayBeRegistered ? STEPS[0] : reached;

  function previous() {
    if (!isSending) goTo(STEPS[STEPS.indexOf(step) - 1]);
  }
  useLeaveGuard(form.dirty && !hasTickets, {
    onBack: step !== STEPS[0] && !hasTickets ? previous : undefined,
  });
  useEffect(() => {
    if (isDone) showMyTickets({ orderId: id });
  }, [id, isDone, showMyTickets]);

  const forward = {
    level() {
      form.hideErrors();
      goTo('attendees');
    },
    attendees: form.submitForm,
    summary: () => sending.mutate(choice.level),
  };
  return {
    step,
    choice,
    form,
    attendees,
    held,
    error: sending.error,
    isSending,
    /** More tickets than can be had: the buyer chooses who stays. */
    isShort: choice.quantity > choice.limit.most && !mayBeRegistered,
    /** A try whose reply was lost turns out to have been registered. */
    wentThroughUnseen: hasTickets && !isDone,
    showOrder: () => showMyTickets({ orderId: id }),
    next: forward[step],
    previous,
    chooseLevel(level) {
      choice.choose(level);
      goTo(STEPS[0]);
    },
    removeAttendee(at) {
      sending.reset();
      form.moveToEnd(at);
      choice.setQuantity(choice.quantity - 1);
      setAttendees(attendees.filter((_, index) => index !== at));
    },
  };
}
