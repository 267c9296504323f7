import { formatDayAndTime } from '../../utils/dates';
import Row from './Row';

/** Which event a screen is about: its title, start and place. */
export default function EventLine({ event, onPress }) {
  const when = formatDayAndTime(event.startAt, event.timezone);
  const where = [event.venueName, event.city].filter(Boolean).join(', ');
  return (
    <Row
      icon="calendar-outline"
      title={event.title}
      detail={[when, where].filter(Boolean).join('\n')}
      onPress={onPress}
    />
  );
}
