import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Banner, EventLine, IconButton } from '../common';
import LevelOption from './LevelOption';

function Quantity({ choice: { quantity, most, setQuantity } }) {
  const { t } = useTranslation('tickets');
  const stepper = (icon, label, to) => {
    const isAllowed = to >= 1 && to <= most;
    return (
      <IconButton
        icon={icon}
        label={label}
        repeats
        disabled={!isAllowed}
        className={`bg-page ${isAllowed ? '' : 'opacity-40'}`}
        onPress={() => setQuantity(to)}
      />
    );
  };
  return (
    <View className="flex-row items-center gap-1 rounded-xl bg-card p-3">
      <View className="flex-1">
        <Text className="text-lg font-semibold text-ink">
          {t('register.quantity')}
        </Text>
        <Text className="text-sm text-muted">
          {t('register.most', { most })}
        </Text>
      </View>
      {stepper('remove', t('register.fewer'), quantity - 1)}
      <Text
        aria-live="polite"
        className="min-w-10 text-center text-xl font-semibold text-ink"
      >
        {quantity}
      </Text>
      {stepper('add', t('register.more'), quantity + 1)}
    </View>
  );
}

export default function LevelStep({ event, registration }) {
  const { t } = useTranslation('tickets');
  const { choice, ticketsHeld } = registration;
  return (
    <>
      <EventLine event={event} />
      {ticketsHeld > 0 && (
        <Banner
          tone="neutral"
          icon="ticket"
          text={t('register.held', { count: ticketsHeld })}
        />
      )}
      <View
        role="radiogroup"
        aria-label={t('register.level')}
        className="gap-2"
      >
        {event.levels.map(level => (
          <LevelOption
            key={level.id}
            level={level}
            items={event.promoItems}
            isChosen={level.id === choice.level?.id}
            onChoose={() => choice.setLevelId(level.id)}
          />
        ))}
      </View>
      {choice.level && <Quantity choice={choice} />}
    </>
  );
}
