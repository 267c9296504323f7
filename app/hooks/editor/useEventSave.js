import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchEvent } from '../../services/api/events';
import { createEvent, updateEvent } from '../../services/api/myEvents';
import {
  errorsOf,
  mergeValues,
  readValues,
  restoreRefused,
  valuesOf,
} from '../../utils/eventForm';
import { failure } from '../../utils/failure';
import { newId } from '../../utils/ids';
import { toastSuccess } from '../../utils/toast';
import { useConfirm } from '../common/useConfirm';
import { placed } from './useEventPlace';
import { useLeaveGuard } from '../common/useLeaveGuard';
import { useStableCallback } from '../common/useStableCallback';

/** Saves a `useEventForm` form as a draft or published, or cancels its event. */
export function useEventSave(form, event) {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const allowLeaving = useLeaveGuard(form.dirty);
  const [stored, setStored] = useState(event);
  const [id] = useState(() => event?.id ?? newId());
  const mayExist = useRef(false);

  async function create(body) {
    const isRetry = mayExist.current;
    mayExist.current = true;
    await createEvent({ ...body, id });
    // If only the first answer was lost, the event has that try's fields.
    if (isRetry) await updateEvent(id, body);
  }

  const catchUpWith = useStableCallback(latest => {
    const theirs = valuesOf(latest);
    const merged = mergeValues(form.initialValues, form.values, theirs);
    form.resetForm({ values: theirs });
    form.setValues(merged);
    setStored(latest);
  });

  async function send(status) {
    if (status === 'cancelled') return updateEvent(id, { status });
    const values = { ...(await placed(form.values)), status };
    const { body, fields } = readValues(values, stored);
    if (fields) throw failure('malformed', { fields });
    if (!stored) return create(body);
    const changes = { ...body, updatedAt: stored.updatedAt };
    return updateEvent(id, changes).catch(async error => {
      if (error.word === 'stale') catchUpWith(await fetchEvent(id));
      throw error;
    });
  }

  const saving = useMutation({
    mutationFn: send,
    onSuccess(answer, status) {
      const isEdit = status === 'published' && stored?.status === status;
      toastSuccess(t(`saved.${isEdit ? 'edit' : status}`));
      allowLeaving();
      if (!navigation.isFocused()) return;
      if (stored) navigation.goBack();
      else navigation.replace('ManageEvent', { eventId: id });
    },
    onError({ fields }) {
      form.setErrors(errorsOf(fields));
      // Formik's `now` is the last drawn, and would undo a merge just made.
      if (!fields) return;
      form.setValues(now => restoreRefused(form.initialValues, now, fields));
    },
  });

  return {
    status: stored?.status ?? 'draft',
    savingAs: saving.isPending ? saving.variables : null,
    failure: saving.error,
    saveAs: saving.mutate,
    async cancelEvent() {
      if (await confirm(t('cancel.question', { returnObjects: true }))) {
        saving.mutate('cancelled');
      }
    },
  };
}
