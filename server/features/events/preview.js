import { isUuid } from '../../../rules/fields.js';
import { placeOf } from '../../../rules/notices.js';
import { findRow } from '../../platform/database/rows.js';
import { translate } from '../../platform/texts.js';
import { timeSpan } from '../../platform/timeSpan.js';
import { findEvent, isUnpublished } from './queries.js';

const MAX_EXCERPT = 200;

/**
 * What a chat app or a search engine shows for a link to an event, in its
 * organizer's language. A draft has nothing to show.
 */
export async function previewOfEvent(db, eventId) {
  const event = isUuid(eventId) && (await findEvent(db, eventId));
  if (!event || isUnpublished(event)) return null;
  const { locale } = await findRow(db, 'users', event.organizerId);
  const excerpt = [...event.description].slice(0, MAX_EXCERPT).join('');
  return {
    title:
      event.status === 'cancelled'
        ? translate(locale, 'events:cancelled.title', { event: event.title })
        : event.title,
    description: [timeSpan(event, locale), placeOf(event), excerpt]
      .filter(Boolean)
      .join(' · ')
      .replace(/\s+/g, ' '),
    imagePath: event.coverUrl,
    isListed: !event.unlisted,
  };
}
