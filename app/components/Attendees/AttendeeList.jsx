import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import {
  useAttendees,
  useOrderSelection,
} from '../../hooks/guests/useAttendees';
import { Button, Empty, PagedList, Screen } from '../common';
import Attendee from './Attendee';
import SelectionBar from './SelectionBar';
import Toolbar from './Toolbar';

function Nobody({ list }) {
  const { t } = useTranslation('guests');
  const state = list.isNarrowed ? 'noMatch' : 'none';
  return (
    <Empty
      icon="people-outline"
      title={t(`attendees.${state}`)}
      hint={t(`attendees.${state}Hint`)}
    >
      {list.isNarrowed && (
        <Button small label={t('attendees.showAll')} onPress={list.showAll} />
      )}
    </Empty>
  );
}

export default function AttendeeList({ event }) {
  const { t } = useTranslation('guests');
  const list = useAttendees(event.id);
  const selection = useOrderSelection();
  const [openId, setOpenId] = useState(null);
  const { query, total } = list;
  return (
    <Screen
      scroll={false}
      footer={
        selection.ids.length > 0 && (
          <SelectionBar eventId={event.id} selection={selection} />
        )
      }
    >
      <Toolbar event={event} list={list} />
      {total > 0 && (
        <View className="flex-row items-center pl-3">
          <Text role="status" className="flex-1 text-base text-muted">
            {t('attendees.total', { count: total })}
          </Text>
          <Button
            small
            look="plain"
            label={
              query.hasNextPage
                ? t('payments.selectFirst', { shown: query.items.length })
                : t('payments.selectAll')
            }
            disabled={query.isPlaceholderData}
            onPress={() => selection.add(query.items)}
          />
        </View>
      )}
      <PagedList
        query={query}
        contentContainerStyle={{ padding: 12, paddingTop: 0 }}
        empty={<Nobody list={list} />}
        renderItem={({ item }) => (
          <Attendee
            event={event}
            attendee={item}
            isSelected={selection.has(item)}
            onSelect={() => selection.toggle(item)}
            isOpen={item.id === openId}
            onOpen={() => setOpenId(item.id === openId ? null : item.id)}
          />
        )}
      />
    </Screen>
  );
}
