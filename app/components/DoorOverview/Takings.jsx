import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Section } from '../common';

/** Prices are the organizer's own words, so they are counted and not added up. */
export default function Takings({ takings }) {
  const { t } = useTranslation('overview');
  return (
    <Section icon="cash-outline" title={t('takings.title')}>
      {takings.map(({ byUserId, byName, tickets, levels }) => {
        const name = byName || t('someone');
        const total = t('takings.tickets', { count: tickets });
        return (
          <View key={byUserId} role="group" aria-label={`${name}: ${total}`}>
            <View className="flex-row justify-between gap-3">
              <Text className="shrink text-base font-semibold text-ink">
                {name}
              </Text>
              <Text className="text-base font-semibold text-ink">{total}</Text>
            </View>
            {levels.map(level => (
              <Text
                key={`${level.id} ${level.priceText}`}
                className="text-base text-muted"
              >
                {[`${level.tickets} × ${level.name}`, level.priceText]
                  .filter(Boolean)
                  .join(' · ')}
              </Text>
            ))}
          </View>
        );
      })}
    </Section>
  );
}
