import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { logText } from '../../utils/log';
import { toastError, toastSuccess } from '../../utils/toast';
import Button from './Button';

export default function ShareLog() {
  const { t } = useTranslation();
  const copy = () =>
    setStringAsync(logText()).then(
      () => toastSuccess(t('bug.copied')),
      toastError,
    );
  return <Button small look="plain" label={t('bug.copy')} onPress={copy} />;
}
