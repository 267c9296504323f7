import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { passwordChangeSchema } from '../../../rules/accounts';
import { changePassword, fetchPasswordState } from '../../services/api/account';
import { queryClient } from '../../services/api/queryClient';
import { toastSuccess } from '../../utils/toast';
import { useStepForm } from '../common/useStepForm';

const PASSWORD_KEY = ['password'];

/** Gives `{ isSet }`. */
export const usePasswordState = () =>
  useQuery({ queryKey: PASSWORD_KEY, queryFn: fetchPasswordState });

export function usePasswordChange(onSaved) {
  const { t } = useTranslation('account');
  const query = usePasswordState();
  const form = useStepForm({
    schema: passwordChangeSchema,
    initialValues: { password: '', newPassword: '' },
    async submit(values) {
      await changePassword(values);
      queryClient.setQueryData(PASSWORD_KEY, { isSet: true });
      toastSuccess(t('password.saved'));
      onSaved();
    },
  });
  return { query, form };
}
