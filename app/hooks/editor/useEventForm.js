import { useMutation } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { useFormik } from 'formik';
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

/** `{ errors, set, addRow, reveal, ... }`: all of the form but its values. */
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
          timezone: getCalendars()[0]?.timeZone ?? 'UTC',
          levelId: newId(),
          levelName: t('levels.first'),
        }),
  );
  const form = useFormik({ initialValues, validateOnChange: false });
  const { errors, values } = form;

  const set = useStableCallback((path, value) => {
    form.setFieldValue(path, value);
    const all = Object.entries(errors);
    const left = all.filter(([at]) => !isWithin(at, path));
    if (left.length < all.length) form.setErrors(Object.fromEntries(left));
  });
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
    () => ({ errors, set, addRow, removeRow }),
    [errors, set, addRow, removeRow],
  );
  const upload = useMutation({
    mutationFn: pickAndUploadImage,
    onSuccess: url => url && set('coverUrl', url),
  });
  return { form, editing, upload };
}
