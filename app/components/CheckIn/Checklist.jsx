import Checkbox from 'expo-checkbox';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useColors } from '../../hooks/common/useColors';
import { needsSize, standing } from '../../utils/visit/card';
import { Button, Tappable } from '../common';
import Sizes, { SizeButton } from './Sizes';

const BOX = { width: 30, height: 30 };

function Tick({ isTicked }) {
  const colors = useColors();
  // The row is the control: on the web the box cannot take a label.
  return (
    <View aria-hidden inert style={{ pointerEvents: 'none' }}>
      {isTicked ? (
        <Checkbox value color={colors.good} style={BOX} />
      ) : (
        // An empty Checkbox is solid white on the web, in dark mode too.
        <View className="rounded-sm border-2 border-muted" style={BOX} />
      )}
    </View>
  );
}

function Item({ item, givenSize, controls }) {
  const { t } = useTranslation('door');
  const { seen, busy, perform } = controls;
  const { name, limit, given, owed, perDay, variant } = item;
  // Sizes close again on the next card, and once one is given.
  const meaning = `${seen} ${item.id} ${given}`;
  const [swapping, setSwapping] = useState(null);
  const mustPick = owed > 0 && needsSize(item);
  const showsSizes = mustPick || swapping === meaning;
  const count = t('items.given', { given, limit });
  const left = variant?.left ?? item.left;
  const facts = [
    count,
    perDay && t('items.perDay', { count: perDay }),
    left !== null && t('items.left', { count: Math.max(left, 0) }),
  ];
  const give = (number, variantId) =>
    perform('give', { item, count: number, variantId });
  return (
    <View className="rounded-xl bg-card">
      <View className="flex-row items-center gap-2 pr-2">
        <Tappable
          role="checkbox"
          aria-checked={owed > 0 && given > 0 ? 'mixed' : owed === 0}
          aria-label={`${name}, ${count}`}
          meaning={meaning}
          disabled={busy || mustPick}
          // A tick is never taken back by a stray tap: asking for one more gets
          // the refusal that says why, and Undo is in the history.
          onPress={() =>
            give(Math.max(owed, 1), (variant ?? item.variants[0])?.id)
          }
          className="min-h-14 flex-1 flex-row items-center gap-3 py-1 pl-3 active:opacity-60"
        >
          <Tick isTicked={owed === 0} />
          <View className="flex-1">
            <Text
              numberOfLines={2}
              className="text-lg font-bold leading-6 text-ink"
            >
              {name}
            </Text>
            <Text
              className={`text-base leading-5 ${given > limit ? 'font-bold text-danger' : 'text-muted'}`}
            >
              {facts.filter(Boolean).join(' · ')}
            </Text>
          </View>
        </Tappable>
        {owed > 1 && !mustPick && (
          <Button
            small
            look="outlined"
            label={t('buttons.giveOne')}
            aria-label={t('items.giveOneOf', { name })}
            meaning={meaning}
            disabled={busy}
            onPress={() => give(1)}
          />
        )}
        {owed > 0 && variant && (
          <SizeButton
            size={variant.name}
            label={t('items.swap', { name, size: variant.name })}
            isOpen={showsSizes}
            meaning={meaning}
            disabled={busy}
            onPress={() => setSwapping(showsSizes ? null : meaning)}
          />
        )}
        {owed === 0 && givenSize && <SizeButton size={givenSize} />}
      </View>
      {showsSizes && (
        <Sizes
          item={item}
          meaning={meaning}
          busy={busy}
          onGive={id => give(1, id)}
        />
      )}
    </View>
  );
}

export default function Checklist({ card, controls }) {
  const handouts = standing(card, 'handout');
  const sizeGiven = ({ id }) =>
    handouts.find(({ action }) => action.promoItemId === id)?.variantName;
  return (
    <View className="gap-1">
      {card.items.map(item => (
        <Item
          key={item.id}
          item={item}
          givenSize={sizeGiven(item)}
          controls={controls}
        />
      ))}
    </View>
  );
}
