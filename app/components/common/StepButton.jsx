import { useTranslation } from 'react-i18next';
import { errorText } from '../../utils/toast';
import Banner from './Banner';
import Button from './Button';

const SILENCES = ['no_network', 'timeout'];

/** Submits a `useStepForm`: a spinner, then what went wrong and a retry. */
export default function StepButton({ form, label }) {
  const { t } = useTranslation();
  const error = form.status;
  return (
    <>
      {error && <Banner tone="bad" text={errorText(error)} />}
      <Button
        label={SILENCES.includes(error?.word) ? t('retry') : label}
        busy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
