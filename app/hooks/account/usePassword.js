import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { passwordChangeSchema } from '../../../rules/accounts';
import { changePassword, fetchPasswordState } from '../../services/api/account';
import { toastSuccess } from '../../utils/toast';
import { useStepForm } from '../common/useStepForm';

/** The query gives `{ isSet }`. */
export function usePasswordChange(onSaved) {
  const { t } = useTranslation('account');
  const query = useQuery({
    queryKey: ['password'],
    queryFn: fetchPasswordState,
    gcTime: 0,
  });
  const form = useStepForm({
    schema: passwordChangeSchema,
    initialValues: { password: '', newPassword: '' },
    async submit(values) {
      await changePassword(values);
      toastSuccess(t('password.saved'));
      onSaved();
    },
  });
  return { query, form };
}
