import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import Section from './Section';

export default function DemoNotice({ text, children }) {
  const { t } = useTranslation('account');
  return (
    <Section icon="flask-outline" title={t('demo.title')}>
      <Text className="text-base text-ink">{text}</Text>
      {children}
    </Section>
  );
}
