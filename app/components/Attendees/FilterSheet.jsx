import { useTranslation } from 'react-i18next';
import { PRESENCES } from '../../../rules/guests';
import {
  PAYMENT_STATUSES,
  TICKET_STATUSES,
} from '../../../rules/registrations';
import { stationsOf } from '../../../rules/stations';
import { useEventDays } from '../../hooks/guests/useAttendees';
import { dayName } from '../../utils/attendeeWords';
import { stationName } from '../../utils/stationName';
import { Button, LabelledChoices, Sheet, Toggle } from '../common';

/** For each filter, its options. An event with one plain entrance has no presence. */
export function filterOptions(event, { presence, day }, days, t) {
  const worded = (values, keyOf) =>
    values.map(value => ({ value, label: t(keyOf(value)) }));
  const entrances = stationsOf(event).filter(({ entry }) => entry !== 'none');
  const areas = entrances.filter(({ entry }) => entry === 'in_out');
  const isPlain = entrances.length < 2 && entrances[0]?.entry === 'once';
  const isInside = presence === 'inside';
  const places = isInside ? areas : entrances;
  const presences = PRESENCES.filter(it => it !== 'inside' || areas.length > 0);
  return {
    status: worded(TICKET_STATUSES, value => `attendees.status.${value}`),
    paymentStatus: worded(PAYMENT_STATUSES, value => `payments.${value}.label`),
    levelId: event.levels.map(({ id, name }) => ({ value: id, label: name })),
    presence:
      isPlain && !presence
        ? []
        : worded(presences, value => `filters.presences.${value}`),
    stationId: (presence ? places : []).map(station => ({
      value: station.id,
      label: stationName(station),
    })),
    day: [...new Set(presence && !isInside ? days.concat(day ?? []) : [])].map(
      value => ({ value, label: dayName(value) }),
    ),
  };
}

export default function FilterSheet({ event, list, onClose }) {
  const { t } = useTranslation('guests');
  const { filters, setFilters } = list;
  const days = useEventDays(event.id);
  const change = name => value =>
    setFilters({
      ...filters,
      ...(name === 'presence' && { stationId: undefined, day: undefined }),
      [name]: value || undefined,
    });
  const groups = Object.entries(filterOptions(event, filters, days, t)).filter(
    ([name, options]) => options.length > 1 || filters[name],
  );
  return (
    <Sheet title={t('filters.title')} onClose={onClose}>
      {groups.map(([name, options]) => (
        <LabelledChoices
          key={name}
          label={t(`filters.${name}`)}
          options={[{ label: t('filters.any') }, ...options]}
          value={filters[name]}
          onChange={change(name)}
        />
      ))}
      {event.promoItems.length > 0 && (
        <Toggle
          label={t('filters.itemsOwed')}
          value={Boolean(filters.itemsOwed)}
          onChange={change('itemsOwed')}
        />
      )}
      <Button label={t('filters.show')} onPress={onClose} />
    </Sheet>
  );
}
