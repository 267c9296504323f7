import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { offerDeadline } from '../../../rules/tickets';
import { useOfferAnswer } from '../../hooks/tickets/useTransferOffer';
import { formatDayAndTime } from '../../utils/dates';
import {
  Answers,
  Banner,
  Button,
  EventLine,
  HeroCard,
  PaymentNote,
  Section,
  StepButton,
} from '../common';
import FormScreen from '../common/FormScreen';

/** An open offer, as its recipient sees it. */
export default function Decision({ transfer }) {
  const { t } = useTranslation('tickets');
  const navigation = useNavigation();
  const { form, decline, isDeclining } = useOfferAnswer(transfer);
  const { event, questions } = transfer;
  const deadline = offerDeadline(transfer, event);
  const footer = (
    <>
      {form.submitCount > 0 && !form.isValid && !form.status && (
        <Banner tone="bad" text={t('common:errors.malformed')} />
      )}
      <StepButton form={form} label={t('offer.accept')} />
      <Button
        small
        look="plain"
        label={t('offer.decline')}
        busy={isDeclining}
        onPress={decline}
      />
    </>
  );
  return (
    <FormScreen form={form} footer={footer}>
      <HeroCard
        lead={t('offer.from', { name: transfer.fromName })}
        title={transfer.levelName}
      >
        <Text className="text-base text-haze">
          {t('offer.until', {
            until: formatDayAndTime(deadline, event.timezone),
          })}
        </Text>
      </HeroCard>
      <EventLine
        event={event}
        onPress={() => navigation.navigate('Event', { eventId: event.id })}
      />
      <PaymentNote
        status={transfer.paymentStatus}
        price={transfer.priceText}
        instructions={event.paymentInstructions}
      />
      {questions.length > 0 && (
        <Section icon="help-circle-outline" title={t('offer.questions')}>
          <Answers form={form} name="answers" questions={questions} />
        </Section>
      )}
    </FormScreen>
  );
}
