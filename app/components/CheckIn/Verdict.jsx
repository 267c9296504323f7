import { memo, useEffect } from 'react';
import { AccessibilityInfo, Text, View } from 'react-native';
import { useTick } from '../../hooks/common/useTick';
import { useDoorWords } from '../../hooks/door/useDoorWords';
import { isGood } from '../../utils/visit/card';
import { Icon, TONES } from '../common';
import { HEADLINES } from './headlines';
import { detailOf, titleOf } from './verdictWords';

// Past this many letters a line is set smaller, to leave room for the checklist.
const LONG_TEXT = 24;

const Headline = memo(({ headline, title }) => {
  const { tone, icon } = HEADLINES[headline];
  const { text, color } = TONES[tone];
  return (
    <View className="flex-row items-center gap-3">
      <Icon name={icon} size={40} color={color} />
      <Text
        role="heading"
        aria-level={2}
        maxFontSizeMultiplier={1.3}
        numberOfLines={3}
        className={`flex-1 font-bold ${title.length > LONG_TEXT ? 'text-2xl leading-7' : 'text-3xl leading-8'} ${text}`}
      >
        {title}
      </Text>
    </View>
  );
});

const Level = memo(({ name }) => (
  <View className="shrink rounded-lg bg-night px-2 py-0.5">
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
      className="text-lg font-bold text-snow"
    >
      {name}
    </Text>
  </View>
));

/** The coloured top of a ticket's card. */
export default function Verdict(props) {
  const { visit, headline } = props;
  const { card } = visit;
  const words = useDoorWords();
  useTick();
  const { fill, text } = TONES[HEADLINES[headline].tone];
  const title = titleOf(props, words);
  const detail = detailOf(props, words);
  // A transferred code is in the hands of someone who is no longer the holder.
  const name = card.verdict === 'replaced' ? null : card.ticket?.holderName;

  // Browsers read the alert below; phones need telling.
  const spoken = [title, name, card.unpaid && words.t('unpaid')]
    .filter(Boolean)
    .join('. ');
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(spoken),
    [spoken, visit.id],
  );

  return (
    <View role="alert" className={`gap-1 px-4 py-3 ${fill}`}>
      <Headline headline={headline} title={title} />
      {Boolean(name) && (
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
            className={`shrink font-semibold ${name.length > LONG_TEXT ? 'text-lg leading-6' : 'text-2xl leading-7'} ${text}`}
          >
            {name}
          </Text>
          {card.level && <Level name={card.level.name} />}
          {isGood(card) && card.orderMates.length > 0 && (
            <Text
              maxFontSizeMultiplier={1.3}
              className={`text-base font-semibold ${text}`}
            >
              {words.t('moreInOrder', { count: card.orderMates.length })}
            </Text>
          )}
        </View>
      )}
      {Boolean(detail) && (
        <Text
          maxFontSizeMultiplier={1.3}
          className={`text-lg font-medium leading-6 ${text}`}
        >
          {detail}
        </Text>
      )}
    </View>
  );
}
