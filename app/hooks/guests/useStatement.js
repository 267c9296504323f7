import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { statementSchema } from '../../../rules/guests';
import {
  inParts,
  markPayments,
  matchStatement,
} from '../../services/api/attendees';
import { owesPayment } from '../../utils/attendeeWords';
import { useForm } from '../common/useForm';
import { changesTickets } from './useAttendees';

function byOrder(matches) {
  const orders = new Map();
  for (const match of matches) {
    const { registrationId: id, text } = match;
    if (!orders.has(id)) orders.set(id, { ...match, id, lines: [] });
    orders.get(id).lines.push(text);
  }
  return [...orders.values()];
}

/** A pasted bank statement, the `orders` that it names, and marking them paid. */
export function useStatement(eventId) {
  const [orders, setOrders] = useState(null);
  const [unticked, setUnticked] = useState([]);
  const form = useForm({
    schema: statementSchema,
    initialValues: { text: '' },
    async submit({ text }) {
      const { matches } = await matchStatement(eventId, text);
      const found = byOrder(matches);
      setOrders(found);
      // A second line may be the refund of the first.
      setUnticked(found.filter(it => it.lines.length > 1).map(it => it.id));
    },
  });
  const isTicked = order => owesPayment(order) && !unticked.includes(order.id);
  const ticked = (orders ?? []).filter(isTicked).map(order => order.id);
  return {
    form,
    orders,
    ticked,
    isTicked,
    toggle: ({ id }) =>
      setUnticked(
        unticked.includes(id)
          ? unticked.filter(each => each !== id)
          : [...unticked, id],
      ),
    startOver: () => setOrders(null),
    marking: useMutation({
      async mutationFn() {
        const answers = await inParts(ticked, registrationIds =>
          markPayments(eventId, { registrationIds, paymentStatus: 'paid' }),
        );
        return answers.flatMap(answer => answer.registrations).length;
      },
      meta: changesTickets(eventId),
    }),
  };
}
