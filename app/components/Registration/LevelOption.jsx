import { Icon, LevelFacts, Tappable } from '../common';

export default function LevelOption({ level, items, isChosen, onChoose }) {
  const isSoldOut = level.remaining === 0;
  const mark = isChosen ? 'radio-button-on' : 'radio-button-off';
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      disabled={isSoldOut}
      onPress={onChoose}
      className={`min-h-16 flex-row items-center gap-3 rounded-xl border-2 bg-card p-3 active:opacity-60 ${isChosen ? 'border-ink' : 'border-card'}`}
    >
      <Icon
        name={isSoldOut ? 'close-circle-outline' : mark}
        color={isChosen ? 'accent' : 'muted'}
      />
      <LevelFacts level={level} items={items} />
    </Tappable>
  );
}
