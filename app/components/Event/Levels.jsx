import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LevelFacts, Section } from '../common';

export default function Levels({
  event: { levels, promoItems, timezone },
  isOpen,
}) {
  const { t } = useTranslation('discover');
  if (levels.length === 0) return null;
  return (
    <Section icon="ticket-outline" title={t('event.levels')}>
      {levels.map((level, at) => (
        <View
          key={level.id}
          className={`flex-row items-center gap-3 ${at > 0 ? 'border-t border-line pt-3' : ''}`}
        >
          <LevelFacts
            level={level}
            items={promoItems}
            zone={timezone}
            showsPlaces={isOpen}
          />
        </View>
      ))}
    </Section>
  );
}
