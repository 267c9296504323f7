import { useState } from 'react';
import { walkUpSchema } from '../../../rules/door/actions';
import { answersSchema } from '../../../rules/registrations';
import { signal } from '../../services/device/signals';
import { useForm } from '../common/useForm';
import { usePreference } from '../common/usePreference';

const schemaFor = questions =>
  walkUpSchema.shape({
    email: walkUpSchema.fields.email.transform(typed => typed || null),
    answers: answersSchema(questions, { byOrganizer: true }),
  });

/** The form that sells a ticket at the door. `add(paid)` sends it. */
export function useWalkUp({ door, status, setting, values, onAdded }) {
  const { walkUpLevels: levels, questions } = status;
  const [lastLevelId, setLastLevelId] = usePreference('walkUpLevel');
  const [reason, setReason] = useState(null);
  const onSale = levels.filter(level => level.left !== 0);
  const first = onSale.find(level => level.id === lastLevelId) ?? onSale[0];

  const form = useForm({
    schema: schemaFor(questions),
    initialValues: {
      ...{ name: '', email: '', answers: {}, paid: false },
      ...values,
      levelId: (first ?? levels[0])?.id,
    },
    async submit(walkUp) {
      const checkIn = setting.job === 'in';
      const answer = await door.addWalkUp(walkUp, { checkIn });
      const { confirmed, partly, ref, code } = answer;
      signal(confirmed ? 'confirmed' : 'refused');
      if (!confirmed && !partly) {
        setReason(answer.reason);
        return;
      }
      setLastLevelId(walkUp.levelId);
      onAdded(ref, {
        code,
        hasActed: true,
        admitted: checkIn && confirmed,
        refusal: confirmed ? null : { reason: answer.reason },
      });
    },
  });

  return {
    form,
    reason,
    level: levels.find(level => level.id === form.values.levelId),
    async add(paid) {
      await form.setFieldValue('paid', paid, false);
      await form.submitForm();
    },
  };
}
