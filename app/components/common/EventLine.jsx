import { formatWhen } from '../../utils/dates';
import Row from './Row';

/** Which event a screen is about: its title, dates and place. */
export default function EventLine({ event, onPress }) {
  const when = formatWhen(event);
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
