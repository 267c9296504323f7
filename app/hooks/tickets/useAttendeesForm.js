import { useEffect, useMemo, useState } from 'react';
import { EVENT_LIMITS } from '../../../rules/events';
import { attendeesSchema } from '../../../rules/registrations';
import { useUser } from '../account/useSession';
import { useForm } from '../common/useForm';

const { maxPerOrder } = EVENT_LIMITS;

const blankAttendee = () => ({ name: '', email: '', answers: {} });

const valuesFor = ({ displayName, email }) => ({
  attendees: [
    { ...blankAttendee(), name: displayName, email },
    ...Array.from({ length: maxPerOrder - 1 }, blankAttendee),
  ],
});

/**
 * The details of `quantity` attendees, the first being the user. The form holds
 * a full order's worth, so that lowering the quantity loses nothing typed.
 */
export function useAttendeesForm({ questions }, quantity, submit) {
  const user = useUser();
  const [initialValues] = useState(() => valuesFor(user));
  const schema = useMemo(
    () =>
      attendeesSchema({ questions, maxPerOrder }).transform(
        ({ attendees }) => ({
          attendees: attendees.slice(0, quantity),
        }),
      ),
    [questions, quantity],
  );
  const form = useForm({
    schema,
    initialValues,
    submit: ({ attendees }) => submit(attendees),
  });
  const { validateForm, values } = form;
  // The organizer may change the questions while they are being answered.
  useEffect(() => {
    validateForm();
  }, [schema, validateForm]);
  return {
    ...form,
    hideErrors: () =>
      form.setFormikState(state => ({ ...state, touched: {}, submitCount: 0 })),
    /** Puts an attendee just past the quantity, from where one more brings them back. */
    moveToEnd(at) {
      const attendees = [...values.attendees];
      attendees.splice(quantity - 1, 0, ...attendees.splice(at, 1));
      form.setFieldValue('attendees', attendees, false);
    },
  };
}
