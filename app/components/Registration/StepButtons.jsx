import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { errorText } from '../../utils/toast';
import { Banner, Button } from '../common';

function troubleWith({ step, form, error }, t) {
  if (step === 'attendees' && form.submitCount > 0 && !form.isValid) {
    return t('common:errors.malformed');
  }
  if (!error) return null;
  // The form had passed the same checks, against the event as it was.
  const isOutdated = ['malformed', 'not_found'].includes(error.word);
  return isOutdated ? t('register.changed') : errorText(error);
}

export default function StepButtons({ registration }) {
  const { t } = useTranslation('tickets');
  const { step, choice, error, isSending } = registration;
  const trouble = troubleWith(registration, t);
  const lastLabel = error ? 'common:retry' : 'register.confirm';
  return (
    <>
      {trouble && <Banner tone="bad" text={trouble} />}
      <View className="flex-row gap-3">
        {step !== 'level' && (
          <Button
            look="outlined"
            label={t('register.previous')}
            disabled={isSending}
            onPress={registration.previous}
          />
        )}
        <Button
          className="flex-1"
          label={t(step === 'summary' ? lastLabel : 'register.continue')}
          busy={isSending}
          disabled={step === 'level' && !choice.level}
          onPress={registration.next}
        />
      </View>
    </>
  );
}
