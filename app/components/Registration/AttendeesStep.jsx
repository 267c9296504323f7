import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Answers, FormField, Section } from '../common';

export default function AttendeesStep({ event, registration }) {
  const { t } = useTranslation('tickets');
  const { form, order } = registration;
  return Array.from({ length: order.quantity }, (_, at) => {
    const path = `attendees[${at}]`;
    const title = t('register.ticket', { number: at + 1 });
    return (
      <View key={path} role="group" aria-label={title}>
        <Section icon="person-outline" title={title}>
          <FormField
            form={form}
            name={`${path}.name`}
            label={t('register.name')}
            autoCapitalize="words"
            autoCorrect={false}
          />
          <FormField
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
            questions={event.questions}
          />
        </Section>
      </View>
    );
  });
}
