import { View } from 'react-native';
import { useDoorWords } from '../../hooks/door/useDoorWords';
import {
  itemsOwed,
  partyToCheckIn,
  partyToServe,
} from '../../utils/visit/card';
import { Button } from '../common';
import Group from './Group';
import TicketRow from './TicketRow';

/** The order's other tickets, so that one scan serves them all. */
export default function Party({ visit, job, controls }) {
  const { t, owed } = useDoorWords();
  const { seen, busy, perform } = controls;
  const entering = job === 'in' ? partyToCheckIn(visit) : [];
  const collecting = job === 'out' ? [] : partyToServe(visit);

  // After Give for all, staff still need the sizes to take them off the table.
  function itemsShown(mate) {
    const before = visit.served?.find(guest => guest.ref === mate.ref);
    const isGiven = before && !visit.refusal && itemsOwed(mate).length === 0;
    return itemsOwed(isGiven ? before : mate);
  }

  const forAll = (name, party) => (
    <Button
      small
      className="grow"
      look="accent"
      label={t(`buttons.${name}`, { count: party.length })}
      meaning={[seen, ...party.map(guest => guest.ref)].join()}
      disabled={busy}
      onPress={() => perform(name)}
    />
  );

  function forOne(mate) {
    const isOut = job === 'out';
    if (job === 'items' || mate.verdict !== 'valid') return null;
    if (isOut && !mate.inside) return null;
    const name = isOut ? 'exit' : 'checkIn';
    return (
      <Button
        small
        look="outlined"
        label={t(`buttons.${name}`)}
        aria-label={t(`buttons.${name}Name`, { name: mate.ticket.holderName })}
        meaning={`${seen} ${mate.ref} ${entering.length}`}
        disabled={busy}
        onPress={() => perform(`${name}Mate`, mate)}
      />
    );
  }

  return (
    <Group title={t('order')}>
      {(entering.length > 1 || collecting.length > 0) && (
        <View className="flex-row flex-wrap gap-2">
          {entering.length > 1 && forAll('checkInAll', entering)}
          {collecting.length > 0 && forAll('giveForAll', collecting)}
        </View>
      )}
      {visit.card.orderMates.map((mate, place) => (
        <TicketRow
          // eslint-disable-next-line react/no-array-index-key -- the next card reuses the row
          key={place}
          guest={mate}
          job={job}
          owed={job === 'out' ? '' : owed(itemsShown(mate))}
          meaning={`${seen} ${mate.ref} ${mate.verdict}`}
          onOpen={() => !busy && perform('open', mate.ref)}
          trailing={forOne(mate)}
        />
      ))}
    </Group>
  );
}
