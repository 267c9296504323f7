import { useTranslation } from 'react-i18next';
import { formatDayAndTime } from '../../utils/dates';
import { Cover, Row } from '../common';

export default function MyEventRow({ event, onPress }) {
  const { t } = useTranslation('editor');
  const { title, startAt, timezone, city, status, sold, places } = event;
  const taken = status === 'published' && t('mine.taken', { sold, places });
  const facts = [city, taken, event.unlisted && t('fields.unlisted')]
    .filter(Boolean)
    .join(' · ');
  return (
    <Row
      leading={<Cover event={event} className="h-16 w-16 rounded-lg" />}
      title={title}
      detail={`${formatDayAndTime(startAt, timezone)}\n${facts}`.trim()}
      onPress={onPress}
    />
  );
}
