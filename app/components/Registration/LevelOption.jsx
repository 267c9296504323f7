import { levelFault } from '../../../rules/registrations';
import { Icon, LevelFacts, Tappable } from '../common';

export default function LevelOption({ level, event, isChosen, onChoose }) {
  const isClosed = Boolean(levelFault(level));
  const mark = isChosen ? 'radio-button-on' : 'radio-button-off';
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      meaning={level.priceText}
      disabled={isClosed}
      onPress={onChoose}
      className={`min-h-16 flex-row items-center gap-3 rounded-xl border-2 bg-card p-3 active:opacity-60 ${isChosen ? 'border-ink' : 'border-card'}`}
    >
      <Icon
        name={isClosed ? 'close-circle-outline' : mark}
        color={isChosen ? 'accent' : 'muted'}
      />
      <LevelFacts
        level={level}
        items={event.promoItems}
        zone={event.timezone}
      />
    </Tappable>
  );
}
