import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Icon, Tappable } from '../common';

// The chosen side differs in width, colour and words, so that a glance tells.
const SIDES = [
  {
    side: 'in',
    icon: 'enter',
    fill: 'bg-good',
    text: 'text-snow',
    color: 'snow',
  },
  {
    side: 'out',
    icon: 'exit',
    fill: 'bg-snow',
    text: 'text-night',
    color: 'night',
  },
];

export default function DirectionSwitch({ value, disabled, onChange }) {
  const { t } = useTranslation('door');
  return (
    <View
      role="radiogroup"
      aria-label={t('direction.label')}
      className="flex-row gap-2 px-3 pb-1 pt-2"
    >
      {SIDES.map(({ side, icon, fill, text, color }) => {
        const isChosen = side === value;
        return (
          <Tappable
            key={side}
            role="radio"
            aria-checked={isChosen}
            aria-label={t(`direction.${side}`)}
            meaning={value}
            disabled={disabled}
            onPress={() => onChange(side)}
            className={`min-h-12 flex-row items-center justify-center gap-2 rounded-xl px-4 active:opacity-60 ${isChosen ? `flex-1 ${fill}` : 'min-w-24 bg-raised'}`}
          >
            {isChosen && <Icon name={icon} color={color} />}
            <Text
              maxFontSizeMultiplier={1.3}
              className={
                isChosen
                  ? `shrink text-xl font-bold ${text}`
                  : 'text-base font-semibold text-haze'
              }
            >
              {t(`direction.${side}`, {
                context: isChosen ? 'chosen' : undefined,
              })}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
