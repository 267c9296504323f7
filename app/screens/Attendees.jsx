import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import {
  AddButtons,
  Attendee,
  BuyerBar,
  Details,
  Nobody,
  SelectionBar,
  Summary,
  TableHead,
  TableRow,
  Toolbar,
  useTable,
} from '../components/Attendees';
import { OwnEvent, PagedList, Screen } from '../components/common';
import { useAttendees } from '../hooks/guests/useAttendees';
import { useSelection } from '../hooks/guests/useSelection';

function List({ event }) {
  const { filters } = useRoute().params;
  // In a reloaded address, they are only the text "[object Object]".
  const list = useAttendees(event.id, filters instanceof Object ? filters : {});
  const selection = useSelection(event.id, list.params);
  const table = useTable(event);
  const [openId, setOpenId] = useState(null);
  const [buyer, setBuyer] = useState(null);
  const isWide = Boolean(table);
  const Row = isWide ? TableRow : Attendee;

  const showBuyer = chosen => {
    setBuyer(chosen);
    setOpenId(null);
    list.setSearch('');
    list.setFilters({ buyerId: chosen.id });
  };

  const footer =
    selection.ids.size > 0 ? (
      <SelectionBar event={event} selection={selection} isWide={isWide} />
    ) : (
      !isWide && <AddButtons event={event} className="flex-1" />
    );
  return (
    <Screen scroll={false} wide={isWide} footer={footer}>
      <Toolbar event={event} list={list} isWide={isWide} />
      {buyer && list.filters.buyerId && (
        <BuyerBar eventId={event.id} buyer={buyer} onClose={list.showAll} />
      )}
      <Summary event={event} list={list} selection={selection} />
      {isWide && list.total > 0 && <TableHead table={table} />}
      <PagedList
        key={`${isWide} ${list.question}`}
        query={list.query}
        contentContainerStyle={{ padding: 12, paddingTop: 0 }}
        {...(isWide && { ItemSeparatorComponent: null })}
        empty={<Nobody event={event} list={list} />}
        renderItem={({ item }) => (
          <Row
            event={event}
            table={table}
            attendee={item}
            isSelected={selection.ids.has(item.id)}
            onSelect={() => selection.toggle(item.id)}
            onOpen={() => setOpenId(item.id === openId ? null : item.id)}
          >
            {item.id === openId && (
              <Details
                event={event}
                attendee={item}
                isWide={isWide}
                onShowBuyer={showBuyer}
              />
            )}
          </Row>
        )}
      />
    </Screen>
  );
}

export default function Attendees({ route }) {
  return <OwnEvent eventId={route.params.eventId} page={List} />;
}
