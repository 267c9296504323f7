import Checkbox from 'expo-checkbox';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useColors } from '../../hooks/common/useColors';
import { sameProps } from '../../utils/sameProps';
import { Button, Tappable } from '../common';

const BOX = { width: 30, height: 30 };

function Item({ item, busy, perform }) {
  const { t } = useTranslation('door');
  const colors = useColors();
  const { name, limit, given, owed } = item;
  const count = t('items.given', { given, limit });
  return (
    <View className="flex-row items-center gap-2 rounded-xl bg-card pr-2">
      <Tappable
        role="checkbox"
        aria-checked={owed > 0 && given > 0 ? 'mixed' : owed === 0}
        aria-label={`${name}, ${count}`}
        disabled={busy}
        // A tick is never taken back by a stray tap: asking for one more gets
        // the refusal that says why, and Undo is in the history.
        onPress={() => perform('give', item, Math.max(owed, 1))}
        className="min-h-14 flex-1 flex-row items-center gap-3 py-1 pl-3 active:opacity-60"
      >
        {/* The row is the control: on the web the box cannot take a label. */}
        <View aria-hidden inert style={{ pointerEvents: 'none' }}>
          {owed === 0 ? (
            <Checkbox value color={colors.good} style={BOX} />
          ) : (
            // An empty Checkbox is solid white on the web, in dark mode too.
            <View className="rounded-sm border-2 border-muted" style={BOX} />
          )}
        </View>
        <View className="flex-1">
          <Text className="text-lg font-bold leading-6 text-ink">{name}</Text>
          <Text
            className={`text-base leading-5 ${given > limit ? 'font-bold text-danger' : 'text-muted'}`}
          >
            {count}
          </Text>
        </View>
      </Tappable>
      {limit > 1 && owed > 0 && (
        <Button
          small
          look="outlined"
          label={t('items.giveOne')}
          aria-label={t('items.giveOneOf', { name })}
          disabled={busy}
          onPress={() => perform('give', item, 1)}
        />
      )}
    </View>
  );
}

function Checklist({ items, ...rest }) {
  return (
    <View className="gap-1">
      {items.map(item => (
        <Item key={item.id} item={item} {...rest} />
      ))}
    </View>
  );
}

export default memo(Checklist, sameProps);
