import { useEffect, useMemo, useState } from 'react';
import { EVENT_LIMITS } from '../../../rules/events';
import { attendeesSchema } from '../../../rules/registrations';
import { useForm } from '../common/useForm';
import { useUser } from '../account/useSession';

const sheetsFor = user => ({
  attendees: Array.from({ length: EVENT_LIMITS.maxPerOrder }, (_, at) => ({
    name: at === 0 ? user.displayName : '',
    email: at === 0 ? user.email : '',
    answers: {},
  })),
});

/**
 * The details of `quantity` attendees, the first being the user. The form holds
 * a full order's worth, so that lowering the quantity loses nothing typed.
 */
export function useAttendeesForm(event, quantity, submit) {
  const user = useUser();
  const [initialValues] = useState(() => sheetsFor(user));
  const schema = useMemo(
    () =>
      attendeesSchema(event).transform(({ attendees }) => ({
        attendees: attendees.slice(0, quantity),
      })),
    [event, quantity],
  );
  const form = useForm({
    schema,
    initialValues,
    submit: ({ attendees }) => submit(attendees),
  });
  const { validateForm } = form;
  // The organizer may change the questions while they are being answered.
  useEffect(() => {
    validateForm();
  }, [schema, validateForm]);
  return {
    ...form,
    hideErrors: () =>
      form.setFormikState(state => ({ ...state, touched: {}, submitCount: 0 })),
  };
}
