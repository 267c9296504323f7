import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { warnBeforeClosing } from '../../services/device/closeWarning';
import { useConfirm } from './useConfirm';

// The header's and Android's button, iOS's swipe, and a browser's button.
const BACK_ACTIONS = ['GO_BACK', 'POP', 'RESET'];

/**
 * Asks before a screen with unsaved changes is left. Gives a function to call
 * once they are saved, just before navigating away. While a screen with steps
 * gives `onBack`, going back calls that and leaves nothing.
 */
export function useLeaveGuard(hasChanges, { onBack } = {}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const mayLeave = useRef(false);

  usePreventRemove(hasChanges || Boolean(onBack), async ({ data }) => {
    if (onBack && BACK_ACTIONS.includes(data.action.type)) {
      onBack();
      return;
    }
    const question = t('leave', { returnObjects: true });
    if (!hasChanges || mayLeave.current || (await confirm(question))) {
      navigation.dispatch(data.action);
    }
  });
  useEffect(() => (hasChanges ? warnBeforeClosing() : undefined), [hasChanges]);

  return () => {
    mayLeave.current = true;
  };
}
