import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { nameSchema } from '../../../rules/accounts';
import { preferencesChanged } from '../../redux/preferencesSlice';
import { userChanged } from '../../redux/sessionSlice';
import { fetchMe, updateMe } from '../../services/api/account';
import { queryClient } from '../../services/api/queryClient';
import { onSocket } from '../../services/api/socket';
import { pickAndUploadImage } from '../../services/api/uploads';
import { useLanguage } from './useLanguage';
import { useUser } from './useSession';
import { useStepForm } from '../common/useStepForm';

export const ME_KEY = ['me'];
const ME = { queryKey: ME_KEY };

async function fetchMeIn(locale, isNewChoice) {
  if (isNewChoice) return updateMe({ locale, localeChosen: true });
  const user = await fetchMe();
  return user.localeChosen || user.locale === locale
    ? user
    : updateMe({ locale, localeChosen: false });
}

/** Keeps the stored user fresh, and the server told of this phone's language. */
export function useFreshUser() {
  const dispatch = useDispatch();
  const { id } = useUser();
  const [locale, , isNewChoice] = useLanguage();
  const { data } = useQuery({
    queryKey: [...ME_KEY, id, locale, isNewChoice],
    queryFn: () => fetchMeIn(locale, isNewChoice),
    gcTime: 0,
  });
  useEffect(() => {
    if (!data) return;
    dispatch(userChanged(data));
    if (isNewChoice) dispatch(preferencesChanged({ isLanguageSent: true }));
  }, [data, dispatch, isNewChoice]);
  useEffect(
    () => onSocket('open', () => queryClient.invalidateQueries(ME)),
    [],
  );
}

export function useProfileChange(options) {
  const dispatch = useDispatch();
  return useMutation({
    mutationFn: updateMe,
    meta: { changes: [] },
    async onSuccess(user) {
      // A read that began earlier would bring the old profile back.
      await queryClient.cancelQueries(ME);
      dispatch(userChanged(user));
    },
    ...options,
  });
}

/** A mutation that takes `choose` or `remove`. Its caller shows the error. */
export function usePhotoChange(onSaved) {
  const change = useProfileChange({ onError() {} });
  return useMutation({
    meta: { changes: [] },
    async mutationFn(action) {
      const photoUrl = action === 'choose' ? await pickAndUploadImage() : null;
      if (action === 'choose' && !photoUrl) return;
      await change.mutateAsync({ photoUrl });
      onSaved();
    },
    onError() {},
  });
}

export function useNameForm(onSaved) {
  // The form shows the error.
  const change = useProfileChange({ onError() {} });
  return useStepForm({
    schema: nameSchema,
    initialValues: { displayName: useUser()?.displayName },
    async submit(values) {
      await change.mutateAsync(values);
      onSaved?.();
    },
  });
}
