import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { askedOf } from '../../../rules/events';
import { heldInName } from '../../utils/ticketWords';
import { Answers, Banner, Section } from '../common';
import { RevealedField } from '../common/FormScreen';

export default function AttendeesStep({ event, registration }) {
  const { t } = useTranslation('tickets');
  const { form, choice, held } = registration;
  return Array.from({ length: choice.quantity }, (_, at) => {
    const path = `attendees[${at}]`;
    const title = t('register.ticket', { number: at + 1 });
    const twin = heldInName(held, form.values.attendees[at].name);
    return (
      <View key={path} role="group" aria-label={title}>
        <Section icon="person-outline" title={title}>
          <RevealedField
            form={form}
            name={`${path}.name`}
            label={t('register.name')}
            autoCapitalize="words"
            autoCorrect={false}
          />
          {twin && (
            <Banner text={t('register.twin', { names: twin.holderName })} />
          )}
          <RevealedField
            form={form}
            name={`${path}.email`}
            label={t('register.email')}
            hint={at > 0 && t('register.emailHint')}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <Answers
            form={form}
            name={`${path}.answers`}
            questions={askedOf(event.questions)}
          />
        </Section>
      </View>
    );
  });
}
