import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { nameSchema } from '../../../rules/accounts';
import { userChanged } from '../../redux/sessionSlice';
import { fetchMe, updateMe } from '../../services/api/account';
import { queryClient } from '../../services/api/queryClient';
import { onSocket } from '../../services/api/socket';
import { pickAndUploadImage } from '../../services/api/uploads';
import { useLanguage } from './useLanguage';
import { useUser } from './useSession';
import { useStepForm } from '../common/useStepForm';

const ME = { queryKey: ['me'] };

/** Keeps the stored user fresh, and the server told of this phone's language. */
export function useFreshUser() {
  const dispatch = useDispatch();
  const { id } = useUser();
  const [locale] = useLanguage();
  const { data } = useQuery({
    queryKey: [...ME.queryKey, id, locale],
    async queryFn() {
      const user = await fetchMe();
      return user.locale === locale ? user : updateMe({ locale });
    },
    gcTime: 0,
  });
  useEffect(() => {
    if (data) dispatch(userChanged(data));
  }, [data, dispatch]);
  useEffect(
    () => onSocket('open', () => queryClient.invalidateQueries(ME)),
    [],
  );
}

export function useProfileChange(options) {
  const dispatch = useDispatch();
  return useMutation({
    mutationFn: updateMe,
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
