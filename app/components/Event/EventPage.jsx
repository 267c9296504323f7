import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { registrationFault } from '../../../rules/registrations';
import { EventChatButtons } from '../Chat';
import { Banner, Button, Screen } from '../common';
import About from './About';
import Headline from './Headline';
import Levels from './Levels';
import News from './News';
import Payment from './Payment';
import Schedule from './Schedule';
import Venue from './Venue';

const NOTICES = {
  event_cancelled: { key: 'cancelled', tone: 'bad' },
  not_published: { key: 'draft', tone: 'neutral' },
  event_over: { key: 'over', tone: 'neutral' },
};

export default function EventPage({ event }) {
  const { t } = useTranslation('discover');
  const navigation = useNavigation();
  const open = screen => () =>
    navigation.navigate(screen, { eventId: event.id });
  const notice = NOTICES[registrationFault(event)];
  const mayRegister = !notice && event.levels.length > 0;
  const mayEdit = event.role === 'organizer' && event.status !== 'cancelled';
  const footer = (mayRegister || mayEdit) && (
    <View className="flex-row gap-3">
      {mayEdit && (
        <Button
          look="outlined"
          label={t('event.edit')}
          className="grow"
          onPress={open('EventEditor')}
        />
      )}
      {mayRegister && (
        <Button
          label={t('event.register')}
          className="shrink grow-[2]"
          onPress={open('Registration')}
        />
      )}
    </View>
  );
  return (
    <Screen footer={footer}>
      {notice && <Banner tone={notice.tone} text={t(`event.${notice.key}`)} />}
      <Headline event={event} />
      <EventChatButtons event={event} />
      <About event={event} />
      <News event={event} />
      <Schedule event={event} />
      <Venue event={event} />
      <Levels event={event} isOpen={!notice} />
      <Payment event={event} />
    </Screen>
  );
}
