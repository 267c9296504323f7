import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isIssuedAs } from '../../../rules/registrations';
import { register } from '../../services/api/tickets';
import { newId } from '../../utils/ids';
import { toastSuccess } from '../../utils/toast';
import { useAttendeesForm } from './useAttendeesForm';
import { useLeaveGuard } from '../common/useLeaveGuard';
import { useLevelChoice } from './useLevelChoice';
import { useKeepTickets, useShowMyTickets, useTickets } from './useTickets';

export const STEPS = ['level', 'attendees', 'summary'];

/** The step at which a refused order can be put right, if any. */
function stepToMend({ word, fields }) {
  if (word === 'malformed') return fields?.attendees ? 'level' : 'attendees';
  return ['sold_out', 'not_found'].includes(word) ? 'level' : null;
}

/** One order for `event`, from the choice of a level to its tickets. */
export function useRegistration(event, reloadEvent) {
  const { t } = useTranslation('tickets');
  const { tickets } = useTickets();
  const keepTickets = useKeepTickets();
  const showMyTickets = useShowMyTickets();
  // Every try has this id, whatever was changed: only one can be registered.
  const [id] = useState(newId);
  const [step, setStep] = useState(STEPS[0]);
  const [order, setOrder] = useState({ level: null, quantity: 1 });
  const choice = useLevelChoice(event);

  const sending = useMutation({
    async mutationFn() {
      const { level, attendees } = order;
      const body = { id, eventId: event.id, levelId: level.id, attendees };
      const { tickets: issued } = await register(body);
      keepTickets(issued.filter(ticket => !ticket.transferred));
      return { isAsAsked: isIssuedAs(body, issued) };
    },
    async onError(error) {
      if (!stepToMend(error)) return;
      await reloadEvent();
      setStep(stepToMend(error));
    },
  });

  function goTo(next, changes) {
    sending.reset();
    setOrder(before => ({ ...before, ...changes }));
    setStep(next);
  }
  const form = useAttendeesForm(event, order.quantity, attendees =>
    goTo('summary', { attendees }),
  );

  const isDone = Boolean(sending.data?.isAsAsked);
  const hasTickets =
    sending.isSuccess ||
    (!sending.isPending && tickets.some(each => each.registrationId === id));
  useLeaveGuard(form.dirty && !hasTickets);
  useEffect(() => {
    if (!isDone) return;
    toastSuccess(t('register.done'));
    showMyTickets();
  }, [isDone, showMyTickets, t]);

  const forward = {
    level() {
      form.hideErrors();
      goTo('attendees', { level: choice.level, quantity: choice.quantity });
    },
    attendees: form.submitForm,
    summary: sending.mutate,
  };
  return {
    step,
    choice,
    form,
    order,
    error: sending.error,
    isSending: sending.isPending || isDone,
    /** A try whose reply was lost turns out to have been registered. */
    wentThroughUnseen: hasTickets && !isDone,
    ticketsHeld: tickets.filter(
      each => each.eventId === event.id && each.status !== 'cancelled',
    ).length,
    next: forward[step],
    previous: () => goTo(STEPS[STEPS.indexOf(step) - 1]),
  };
}
