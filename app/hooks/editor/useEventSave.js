import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_UNANSWERED_SAVES } from '../../../rules/events';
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
import { useLeaveGuard } from '../common/useLeaveGuard';
import { useStableCallback } from '../common/useStableCallback';
import { keysShowing } from '../events/useMyEvents';
import { placed } from './useEventPlace';
import { useSaveQuestions } from './useSaveQuestions';

/** Saves a `useEventForm` form as a draft or published, or cancels its event. */
export function useEventSave(form, event) {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const questions = useSaveQuestions();
  const allowLeaving = useLeaveGuard(form.dirty);
  const [stored, setStored] = useState(event);
  const { id } = form.values;
  // Any of them may have been stored, with only its answer lost.
  const tries = useRef([]);

  function newTry() {
    const retryOf = tries.current.slice(-MAX_UNANSWERED_SAVES);
    const saveId = newId();
    tries.current.push(saveId);
    return { saveId, retryOf };
  }

  async function create(body) {
    const { retryOf } = newTry();
    const created = await createEvent(body);
    return retryOf.length > 0 ? updateEvent(id, body) : created;
  }

  const catchUpWith = useStableCallback(latest => {
    const theirs = valuesOf(latest);
    const merged = mergeValues(form.initialValues, form.values, theirs);
    form.resetForm({ values: theirs });
    form.setValues(merged);
    setStored(latest);
  });

  /** Gives the saved event, or nothing if the organizer thought better of it. */
  async function send(status) {
    if (status === 'cancelled') {
      return (await questions.mayCancel(stored)) && updateEvent(id, { status });
    }
    const values = { ...(await placed(form.values)), status };
    const { body, fields } = readValues(values, stored);
    if (fields) throw failure('malformed', { fields });
    if (!(await questions.maySave(body, stored))) return null;
    if (!stored) return create(body);
    const changes = { ...body, ...newTry(), updatedAt: stored.updatedAt };
    return updateEvent(id, changes).catch(async error => {
      if (error.word === 'stale') catchUpWith(await fetchEvent(id));
      throw error;
    });
  }

  const saving = useMutation({
    mutationFn: send,
    meta: { changes: keysShowing(id) },
    onSuccess(saved, status) {
      if (!saved) return;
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
    allowLeaving,
  };
}
