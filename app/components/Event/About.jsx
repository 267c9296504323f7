import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Section } from '../common';
import LinkedText from './LinkedText';

export default function About({ event: { description, tags } }) {
  const { t } = useTranslation('discover');
  if (!description && tags.length === 0) return null;
  return (
    <Section icon="information-circle-outline" title={t('event.about')}>
      {Boolean(description) && <LinkedText text={description} />}
      {tags.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {tags.map(tag => (
            <View
              key={tag}
              className="max-w-full rounded-full bg-page px-3 py-1"
            >
              <Text className="text-sm text-muted">{tag}</Text>
            </View>
          ))}
        </View>
      )}
    </Section>
  );
}
