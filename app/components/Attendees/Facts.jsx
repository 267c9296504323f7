import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { stationsOf } from '../../../rules/stations';
import {
  allQuestions,
  answerOf,
  dayName,
  priceOf,
} from '../../utils/attendeeWords';
import { formatDayAndTime } from '../../utils/dates';
import { stationName } from '../../utils/stationName';

const joined = parts => parts.filter(Boolean).join(' · ');

function factsOf(event, attendee, t) {
  const { buyer, paidAtDoor, visits } = attendee;
  const when = time => formatDayAndTime(time, event.timezone);
  const stations = stationsOf(event);
  const hasStations = stations.length > 1 || stations[0].entry !== 'once';
  const sizesOf = ({ size, givenSizes = [] }) =>
    givenSizes.some(given => given !== size)
      ? t('attendees.sizeGiven', { sizes: givenSizes.join(', ') })
      : size;
  const visitOf = ({ enteredAt, days, isInside }) =>
    joined([
      days.length > 1 ? days.map(dayName).join('; ') : when(enteredAt),
      isInside && t('attendees.inside'),
    ]);
  return [
    ...allQuestions(event, t).map(question => [
      question.label,
      answerOf(attendee, question, t) ??
        (!question.removed && t('attendees.noAnswer')),
    ]),
    ...attendee.items.map(item => [
      item.name,
      joined([sizesOf(item), t('attendees.item', item)]),
    ]),
    [t('table.order'), joined([attendee.reference, priceOf(attendee, t)])],
    [
      t('table.buyer'),
      buyer &&
        joined([
          buyer.displayName,
          buyer.email,
          attendee.transferred && t('attendees.transferred'),
        ]),
    ],
    [
      t('payments.atDoor'),
      paidAtDoor && joined([when(paidAtDoor.at), paidAtDoor.byName]),
    ],
    [
      t(attendee.isWalkUp ? 'attendees.walkUp' : 'attendees.registeredAt'),
      when(attendee.registeredAt),
    ],
    [
      t('attendees.checkedInAt'),
      attendee.checkedInAt &&
        joined([when(attendee.checkedInAt), attendee.checkedInByName]),
    ],
    ...(hasStations ? stations : []).flatMap(station =>
      visits
        .filter(visit => visit.stationId === station.id)
        .map(visit => [stationName(station), visitOf(visit)]),
    ),
  ].filter(([, text]) => text);
}

export default function Facts({ event, attendee }) {
  const { t } = useTranslation('guests');
  return factsOf(event, attendee, t).map(([label, text], at) => (
    <View
      // eslint-disable-next-line react/no-array-index-key -- labels may repeat
      key={at}
      className="flex-row items-baseline gap-3"
    >
      <Text className="w-[28%] text-sm text-muted">{label}</Text>
      <Text selectable className="flex-1 text-base text-ink">
        {text}
      </Text>
    </View>
  ));
}
