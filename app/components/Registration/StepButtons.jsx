import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { priceOf } from '../../../rules/registrations';
import { isRefusal } from '../../hooks/tickets/useRegistration';
import { Button } from '../common';
import Quantity from './Quantity';
import Warnings from './Warnings';

function labelOf({ step, error }) {
  if (step !== 'summary') return 'register.continue';
  return error && !isRefusal(error) ? 'common:retry' : 'register.confirm';
}

export default function StepButtons({ event, registration }) {
  const { t } = useTranslation('tickets');
  const { step, choice, isSending, isShort } = registration;
  const { level, fault, limit } = choice;
  const label = t(labelOf(registration));
  const canOrder = Boolean(level) && !fault && limit.most > 0;
  const isHeldUp = { level: !canOrder, summary: isShort }[step];
  return (
    <>
      <Warnings event={event} registration={registration} />
      {step === 'level' && canOrder && <Quantity choice={choice} />}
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
          label={label}
          // A price that has only just changed was not seen.
          meaning={
            step === 'summary' ? JSON.stringify([label, priceOf(level)]) : label
          }
          busy={isSending}
          disabled={isHeldUp}
          onPress={registration.next}
        />
      </View>
    </>
  );
}
