import { memo, useEffect } from 'react';
import { AccessibilityInfo, Text, View } from 'react-native';
import { useDoorWords } from '../../hooks/door/useDoorWords';
import { useTick } from '../../hooks/common/useTick';
import { isGood, itemsOwed } from '../../utils/visit';
import { Icon, TONES } from '../common';
import { HEADLINES } from './headlines';

function titleOf({ headline, card }, { t }) {
  if (headline !== 'owed') return t(`headlines.${headline}`);
  const owed = itemsOwed(card);
  return owed.length > 2
    ? t('headlines.owed', {
        count: owed.reduce((sum, item) => sum + item.owed, 0),
      })
    : owed.map(item => `${item.owed}\u00a0×\u00a0${item.name}`).join(', ');
}

function detailOf({ headline, card, refusal }, status, words) {
  const { t } = words;
  switch (headline) {
    case 'refused':
    case 'not_saved':
      if (refusal.partly) return t('details.partly');
      return [refusal.subject, words.why(refusal.reason)]
        .filter(Boolean)
        .join(': ');
    case 'checked_in':
      return `${words.when(card.checkin.at)}\n${words.who(card.checkin)}`;
    case 'cancelled':
      return t(
        status.event?.status === 'cancelled'
          ? 'details.eventCancelled'
          : 'details.cancelled',
      );
    case 'not_listed':
      return t('details.not_listed', { ago: words.ago(status.syncedAt) });
    default:
      return t(`details.${headline}`, { defaultValue: '' });
  }
}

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
        className={`flex-1 text-3xl font-bold leading-8 ${text}`}
      >
        {title}
      </Text>
    </View>
  );
});

const Level = memo(({ name }) => (
  <View className="shrink rounded-lg bg-night px-2 py-0.5">
    <Text numberOfLines={1} className="text-lg font-bold text-snow">
      {name}
    </Text>
  </View>
));

/** The coloured top of a ticket's card. */
export default function Verdict({ checkIn }) {
  const { visit, status } = checkIn;
  const { card, headline } = visit;
  const words = useDoorWords(checkIn);
  useTick();
  const { fill, text } = TONES[HEADLINES[headline].tone];
  const title = titleOf(visit, words);
  const detail = detailOf(visit, status, words);
  // A replaced code is in the hands of someone who is no longer the holder.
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
            numberOfLines={3}
            maxFontSizeMultiplier={1.3}
            className={`shrink text-2xl font-semibold leading-7 ${text}`}
          >
            {name}
          </Text>
          {card.level && <Level name={card.level.name} />}
          {isGood(card) && card.orderMates.length > 0 && (
            <Text className={`text-base font-semibold ${text}`}>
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
