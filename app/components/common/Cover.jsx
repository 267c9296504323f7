import DrawnCover from './DrawnCover';
import Picture from './Picture';

/** An event's cover, or a drawn one, in a box that `className` sizes. */
export default function Cover({ event, className }) {
  return (
    <Picture url={event.coverUrl} className={`bg-line ${className}`}>
      <DrawnCover seed={event.id} />
    </Picture>
  );
}
