import { useMutation } from '@tanstack/react-query';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MAX_PARTY,
  guestChangesForm,
  newGuestForm,
  splitParty,
} from '../../../rules/guests';
import { answersSchema } from '../../../rules/registrations';
import { addGuests, changeGuest } from '../../services/api/attendees';
import { failure } from '../../utils/failure';
import { newId } from '../../utils/ids';
import { toastSuccess } from '../../utils/toast';
import { useConfirm } from '../common/useConfirm';
import { useForm } from '../common/useForm';
import { changesTickets } from './useAttendees';

const BLANK = { name: '', email: '', companions: '', answers: {} };
const BY_ORGANIZER = { byOrganizer: true };

// "Sold out, choose another level" is for buyers: an organizer can add places.
function reword(error) {
  throw error.word === 'sold_out' ? failure('no_places') : error;
}

// The form shows the failure.
const useSave = (eventId, send) =>
  useMutation({
    mutationFn: body => send(body).catch(reword),
    onError() {},
    meta: changesTickets(eventId),
  }).mutateAsync;

/** The form stays open for the next guest. `added` are the orders so far. */
export function useNewGuest(event) {
  const { t } = useTranslation('guests');
  const [added, setAdded] = useState([]);
  const save = useSave(event.id, order => addGuests(event.id, order));
  // Sent again unchanged, after a lost answer, it must not make a second order.
  const attempt = useRef({});
  const schema = useMemo(
    () => newGuestForm(answersSchema(event.questions, BY_ORGANIZER)),
    [event.questions],
  );
  const level = event.levels.find(it => it.remaining > 0) ?? event.levels[0];
  const form = useForm({
    schema,
    initialValues: {
      ...BLANK,
      levelId: level?.id,
      paymentStatus: 'waived',
      mail: false,
    },
    async submit(values) {
      const { levelId, paymentStatus, mail, email, answers } = values;
      const { name, companions } = splitParty(values.name);
      const length = 1 + (values.companions || companions);
      const attendees = Array.from(
        { length: Math.min(length, MAX_PARTY + 1) },
        () => ({ name, email, answers }),
      );
      const order = { levelId, paymentStatus, mail, attendees };
      const sent = JSON.stringify(order);
      if (attempt.current.sent !== sent)
        attempt.current = { sent, id: newId() };
      const answer = await save({ id: attempt.current.id, ...order });
      attempt.current = {};
      setAdded(before => [answer, ...before]);
      toastSuccess(t('add.done', { name, count: length }));
      form.resetForm({ values: { ...form.values, ...BLANK } });
    },
  });
  return { form, added };
}

/** Sends only what was changed, so that another person's edit is kept. */
export function useGuestChanges(event, attendee, onSaved) {
  const { t } = useTranslation('guests');
  const confirm = useConfirm();
  const save = useSave(event.id, changes => changeGuest(attendee.id, changes));
  const [before] = useState({
    name: attendee.holderName,
    email: attendee.holderEmail,
    levelId: attendee.levelId,
    answers: attendee.answers,
  });
  const schema = useMemo(() => {
    // An answer may be an option that the question no longer lists.
    const questions = event.questions.map(question => {
      const kept = question.options.length > 0 && before.answers[question.id];
      return { ...question, options: question.options.concat(kept || []) };
    });
    return guestChangesForm(answersSchema(questions, BY_ORGANIZER));
  }, [event.questions, before]);

  return useForm({
    schema,
    initialValues: before,
    async submit(after) {
      const changed = (now, then) =>
        (now ?? '') === (then ?? '') ? undefined : (now ?? '');
      const answers = event.questions
        .map(({ id }) => [id, changed(after.answers[id], before.answers[id])])
        .filter(([, answer]) => answer !== undefined);
      const changes = {
        holderName: changed(after.name, before.name),
        holderEmail: changed(after.email, before.email),
        levelId: changed(after.levelId, before.levelId),
        answers: answers.length > 0 ? Object.fromEntries(answers) : undefined,
      };
      if (before.email && changes.holderEmail !== undefined) {
        const question = t('edit.newAddress', { returnObjects: true });
        if (!(await confirm(question))) return;
      }
      await save(changes);
      toastSuccess(t('edit.done'));
      onSaved();
    },
  });
}
