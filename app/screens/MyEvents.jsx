import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../components/common';
import { MyEventList } from '../components/MyEvents';

export default function MyEvents({ navigation }) {
  const { t } = useTranslation('editor');
  return (
    <Screen
      scroll={false}
      footer={
        <Button
          icon="add"
          label={t('mine.new')}
          onPress={() => navigation.navigate('EventEditor')}
        />
      }
    >
      <MyEventList
        onOpen={eventId => navigation.navigate('ManageEvent', { eventId })}
      />
    </Screen>
  );
}
