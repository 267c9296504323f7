import { useMutation } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { setIn, useFormik } from 'formik';
import { createContext, useContext, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pickAndUploadImage } from '../../services/api/uploads';
import {
  blankRow,
  blankValues,
  isWithin,
  valuesOf,
} from '../../utils/eventForm';
import { newId } from '../../utils/ids';
import { useStableCallback } from '../common/useStableCallback';

export const EditingContext = createContext(null);

/** `{ errors, set, change, addRow, reveal, ... }`: all of the form but its values. */
export const useEditing = () => useContext(EditingContext);

/**
 * The editor's values, and `errors` by path. It is checked on saving only, and
 * `editing` changes only with the errors, so a key press redraws one row.
 */
export function useEventForm(event) {
  const { t } = useTranslation('editor');
  const [initialValues] = useState(() =>
    event
      ? valuesOf(event)
      : blankValues({
          id: newId(),
          timezone: getCalendars()[0]?.timeZone ?? 'UTC',
          levelId: newId(),
          levelName: t('levels.first'),
        }),
  );
  const form = useFormik({ initialValues, validateOnChange: false });
  const { errors, values } = form;

  /** Takes `{ [path]: value }`, and clears those fields' errors. */
  const change = useStableCallback(fields => {
    const changes = Object.entries(fields);
    const isChanged = at => changes.some(([path]) => isWithin(at, path));
    form.setFormikState(state => {
      const all = Object.entries(state.errors);
      const left = all.filter(([at]) => !isChanged(at));
      return {
        ...state,
        values: changes.reduce((next, it) => setIn(next, ...it), state.values),
        errors:
          left.length < all.length ? Object.fromEntries(left) : state.errors,
      };
    });
  });
  const set = useStableCallback((path, value) => change({ [path]: value }));
  const addRow = useStableCallback(list =>
    form.setFieldValue(list, [
      ...values[list],
      blankRow(list, newId(), values),
    ]),
  );
  const removeRow = useStableCallback((list, id) =>
    set(
      list,
      values[list].filter(row => row.id !== id),
    ),
  );
  const editing = useMemo(
    () => ({ errors, set, change, addRow, removeRow }),
    [errors, set, change, addRow, removeRow],
  );
  const upload = useMutation({
    mutationFn: pickAndUploadImage,
    meta: { changes: [] },
    onSuccess: url => url && set('coverUrl', url),
  });
  return { form, editing, upload };
}
