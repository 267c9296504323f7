import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { warnBeforeClosing } from '../../services/device/closeWarning';
import { useConfirm } from './useConfirm';

/**
 * Asks before a screen with unsaved changes is left. Gives a function to call
 * once they are saved, just before navigating away.
 */
export function useLeaveGuard(hasChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const mayLeave = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const question = t('leave', { returnObjects: true });
    if (mayLeave.current || (await confirm(question))) {
      navigation.dispatch(data.action);
    }
  });
  useEffect(() => (hasChanges ? warnBeforeClosing() : undefined), [hasChanges]);

  return () => {
    mayLeave.current = true;
  };
}
