import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, EventLine } from '../common';
import LevelOption from './LevelOption';

export default function LevelStep({ event, registration }) {
  const { t } = useTranslation('tickets');
  const { choice, held } = registration;
  return (
    <>
      <EventLine event={event} />
      {held.length > 0 && (
        <Banner
          tone="neutral"
          icon="ticket"
          text={t('register.held', { count: held.length })}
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
            event={event}
            isChosen={level.id === choice.level?.id && !choice.fault}
            onChoose={() => registration.chooseLevel(level)}
          />
        ))}
      </View>
    </>
  );
}
