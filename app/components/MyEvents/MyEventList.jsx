import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMyEvents } from '../../hooks/events/useMyEvents';
import { Choices, Empty, PagedList } from '../common';
import MyEventRow from './MyEventRow';

const STATUSES = ['published', 'draft', 'cancelled'];

export default function MyEventList({ onOpen }) {
  const { t } = useTranslation('editor');
  const [status, setStatus] = useState(STATUSES[0]);
  return (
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
        <MyEventRow event={item} onPress={() => onOpen(item.id)} />
      )}
    />
  );
}
