import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Choices,
  Empty,
  PagedList,
  Screen,
} from '../components/common';
import { MyEventRow } from '../components/MyEvents';
import { useMyEvents } from '../hooks/events/useMyEvents';

const STATUSES = ['published', 'draft', 'cancelled'];

export default function MyEvents({ navigation }) {
  const { t } = useTranslation('editor');
  const [status, setStatus] = useState(STATUSES[0]);
  const open = eventId => navigation.navigate('ManageEvent', { eventId });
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
      <PagedList
        query={useMyEvents(status)}
        header={
          <Choices
            label={t('mine.status')}
            options={STATUSES.map(value => ({
              value,
              label: t(`mine.${value}.label`),
            }))}
            value={status}
            onChange={setStatus}
          />
        }
        empty={
          <Empty
            icon="calendar-outline"
            title={t(`mine.${status}.empty`)}
            hint={t(`mine.${status}.hint`)}
          />
        }
        renderItem={({ item }) => (
          <MyEventRow event={item} onPress={() => open(item.id)} />
        )}
      />
    </Screen>
  );
}
