import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Section } from '../common';

export default function About({ event: { description, tags } }) {
  const { t } = useTranslation('discover');
  if (!description && tags.length === 0) return null;
  return (
    <Section icon="information-circle-outline" title={t('event.about')}>
      {Boolean(description) && (
        <Text selectable className="text-base text-ink">
          {description}
        </Text>
      )}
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
