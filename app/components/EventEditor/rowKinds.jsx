import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useEditing } from '../../hooks/editor/useEventForm';
import { formatDayAndTime } from '../../utils/dates';
import { isWallTime, wallAsUtc } from '../../utils/wallTime';
import { Toggle } from '../common';
import { CountField, TextField, ToggleField } from './Field';
import TimeSpan from './TimeSpan';

const joined = (...parts) => parts.filter(Boolean).join(' · ');
const binder = (row, path) => key => ({
  path: `${path}.${key}`,
  value: row[key],
});

function LevelFields({ row, path }) {
  const { t } = useTranslation('editor');
  const field = binder(row, path);
  return (
    <>
      <TextField {...field('name')} />
      <View className="flex-row gap-3">
        <CountField
          {...field('quantity')}
          className="flex-1"
          hint={row.sold > 0 ? t('levels.sold', { count: row.sold }) : null}
        />
        <TextField {...field('priceText')} className="flex-1" />
      </View>
      <ToggleField {...field('free')} hint={t('levels.freeHint')} />
    </>
  );
}

function ItemFields({ row, path, levels }) {
  const { t } = useTranslation('editor');
  const { set } = useEditing();
  const field = binder(row, path);
  const include = id => isIncluded =>
    set(
      `${path}.levelIds`,
      isIncluded ? [...row.levelIds, id] : row.levelIds.filter(it => it !== id),
    );
  return (
    <>
      <TextField {...field('name')} />
      <CountField {...field('perTicket')} />
      <Text className="text-base text-muted">{t('promoItems.levels')}</Text>
      {levels.map(({ id, name }, at) => (
        <Toggle
          key={id}
          label={name.trim() || t('levels.row', { number: at + 1 })}
          value={row.levelIds.includes(id)}
          onChange={include(id)}
        />
      ))}
    </>
  );
}

function ScheduleFields({ row, path }) {
  const field = binder(row, path);
  return (
    <>
      <TextField {...field('title')} />
      <TimeSpan
        startPath={`${path}.startsAt`}
        endPath={`${path}.endsAt`}
        start={row.startsAt}
        end={row.endsAt}
        hours={1}
      />
      <TextField {...field('room')} />
    </>
  );
}

function QuestionFields({ row, path }) {
  const { t } = useTranslation('editor');
  const field = binder(row, path);
  return (
    <>
      <TextField {...field('label')} />
      <TextField
        {...field('options')}
        multiline
        hint={t('questions.optionsHint')}
      />
      <ToggleField {...field('required')} />
      <ToggleField {...field('showAtDoor')} hint={t('questions.doorHint')} />
    </>
  );
}

export const LEVEL = {
  titleKey: 'name',
  Fields: LevelFields,
  describe: ({ quantity, free, priceText, sold }, t) =>
    joined(
      quantity && t('levels.places', { quantity }),
      free ? t('levels.free') : priceText,
      sold && t('levels.sold', { count: sold }),
    ),
};

export const PROMO_ITEM = {
  titleKey: 'name',
  Fields: ItemFields,
  describe: ({ perTicket }, t) => t('promoItems.each', { perTicket }),
};

export const SCHEDULE_ITEM = {
  titleKey: 'title',
  Fields: ScheduleFields,
  describe: ({ startsAt, room }) =>
    joined(
      isWallTime(startsAt) && formatDayAndTime(wallAsUtc(startsAt), 'UTC'),
      room,
    ),
};

export const QUESTION = {
  titleKey: 'label',
  Fields: QuestionFields,
  describe: ({ required, showAtDoor }, t) =>
    joined(
      required && t('questions.required'),
      showAtDoor && t('questions.showAtDoor'),
    ),
};
