import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Icon, Tappable } from '../common';

const SHORT_SIZE = 4;

/** An item's size, large enough to read while reaching for it. */
export function SizeButton({ size, label, isOpen, onPress, ...pressable }) {
  const Box = onPress ? Tappable : View;
  return (
    <Box
      {...(onPress && {
        role: 'button',
        'aria-label': label,
        'aria-expanded': isOpen,
        onPress,
      })}
      className={`my-1 min-h-12 min-w-16 max-w-[40%] flex-row items-center justify-center gap-1 rounded-xl bg-hero px-3 ${onPress ? 'active:opacity-60' : ''}`}
      {...pressable}
    >
      <Text
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        className={`shrink font-bold text-snow ${size.length > SHORT_SIZE ? 'text-base' : 'text-3xl'}`}
      >
        {size}
      </Text>
      {onPress && (
        <Icon
          name={isOpen ? 'chevron-up' : 'swap-horizontal'}
          size={20}
          color="haze"
        />
      )}
    </Box>
  );
}

/** All of an item's sizes. A tap gives one of that size. */
export default function Sizes({ item, meaning, busy, onGive }) {
  const { t } = useTranslation('door');
  return (
    <View className="gap-2 px-3 pb-3">
      <Text className="text-base font-semibold text-ink">
        {t('items.pick')}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {item.variants.map(({ id, name, left, isOwedToOthers }) => {
          const warns = isOwedToOthers && id !== item.variant?.id;
          const notes = [
            left !== null && t('items.left', { count: Math.max(left, 0) }),
            warns && t('items.owedToOthers'),
          ].filter(Boolean);
          const label = t('items.giveSize', { name: item.name, size: name });
          return (
            <Tappable
              key={id}
              role="button"
              aria-label={[label, ...notes].join(', ')}
              meaning={`${meaning} ${warns}`}
              disabled={busy}
              onPress={() => onGive(id)}
              className={`min-h-14 min-w-16 max-w-[48%] grow items-center justify-center rounded-xl border px-3 py-1 active:opacity-60 ${warns ? 'border-caution bg-caution' : 'border-ink bg-card'}`}
            >
              <Text
                className={`text-xl font-bold ${warns ? 'text-night' : 'text-ink'}`}
              >
                {name}
              </Text>
              {notes.length > 0 && (
                <Text
                  className={`text-center text-sm ${warns ? 'font-semibold text-night' : 'text-muted'}`}
                >
                  {notes.join(', ')}
                </Text>
              )}
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}
