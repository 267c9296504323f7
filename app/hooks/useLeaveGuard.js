import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';

/** While `hasUnsaved`, leaving the screen asks first. */
export function useLeaveGuard(hasUnsaved) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(hasUnsaved, async ({ data }) => {
    const mayLeave = await confirm({
      title: t('leave.title'),
      body: t('leave.body'),
      action: t('leave.action'),
    });
    if (mayLeave) navigation.dispatch(data.action);
  });
}
