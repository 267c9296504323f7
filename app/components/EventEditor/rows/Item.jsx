import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { nameKey } from '../../../../rules/eventClashes';
import { EVENT_LIMITS } from '../../../../rules/events';
import { useEditing } from '../../../hooks/editor/useEventForm';
import { NEW_QUESTION, newQuestionLabel } from '../../../utils/eventForm/sizes';
import { readSizes } from '../../../utils/eventForm/typed';
import { ChoiceField, CountField, TextField, binder } from '../Field';
import More from '../More';
import Picks from '../Picks';

const RARE = ['perDay', 'stock', 'sizeStocks'];
const TWO_LINES = { minHeight: 56 };

function SizeQuestion({ row, path, questions }) {
  const { t } = useTranslation('editor');
  const own = questions.filter(
    ({ id, kind, options }) =>
      id === row.questionId || (kind === 'text' && options.trim()),
  );
  const options = [
    { value: NEW_QUESTION, label: t('promoItems.askNew') },
    ...own.map(({ id, label }) => ({
      value: id,
      label: t('promoItems.askBy', { label: label.trim() }),
    })),
    { value: null, label: t('promoItems.askNobody') },
  ];
  const isListed = options.some(({ value }) => value === row.questionId);
  const value = isListed ? row.questionId : null;
  const label = newQuestionLabel(row);
  const hintKey = { [NEW_QUESTION]: 'new', null: 'nobody' }[value] ?? 'linked';
  return (
    <ChoiceField
      wrap
      path={`${path}.questionId`}
      options={options}
      value={value}
      hint={t(`promoItems.askHints.${hintKey}`, { label })}
    />
  );
}

function SizeStocks({ row, path, sizes }) {
  const { t } = useTranslation('editor');
  const { set } = useEditing();
  const setStock = size => text =>
    set(`${path}.sizeStocks`, { ...row.sizeStocks, [nameKey(size)]: text });
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap gap-3">
        {sizes.map((size, at) => (
          <CountField
            // eslint-disable-next-line react/no-array-index-key -- a size may be typed twice
            key={at}
            path={`${path}.sizeStocks[${at}].stock`}
            label={t('promoItems.stockOf', { size })}
            value={row.sizeStocks[nameKey(size)] ?? ''}
            className="w-[30%] justify-end"
            onChangeText={setStock(size)}
          />
        ))}
      </View>
      <Text className="text-sm text-muted">{t('promoItems.stockHint')}</Text>
    </View>
  );
}

function ItemFields({ row, path, levels, questions }) {
  const { t } = useTranslation('editor');
  const field = binder(row, path);
  const sizes = readSizes(row.sizes).slice(0, EVENT_LIMITS.variants);
  const hasSizes = sizes.length > 0;
  return (
    <>
      <TextField {...field('name')} />
      <CountField {...field('perTicket')} />
      <TextField
        {...field('sizes')}
        multiline
        style={TWO_LINES}
        autoCorrect={false}
        hint={t('promoItems.sizesHint')}
      />
      {hasSizes && <SizeQuestion row={row} path={path} questions={questions} />}
      <Picks {...field('levelIds')} list="levels" rows={levels} />
      <More
        label={t('promoItems.more')}
        row={row}
        path={path}
        keys={RARE}
        isUsed={[row.perDay, row.stock, ...Object.values(row.sizeStocks)].some(
          Boolean,
        )}
      >
        <CountField {...field('perDay')} hint={t('promoItems.perDayHint')} />
        {(!hasSizes || Boolean(row.stock)) && (
          <CountField {...field('stock')} hint={t('promoItems.stockHint')} />
        )}
        {hasSizes && <SizeStocks row={row} path={path} sizes={sizes} />}
      </More>
    </>
  );
}

export const ITEM = {
  titleKey: 'name',
  Fields: ItemFields,
  describe: ({ perTicket, perDay, sizes }, t) => [
    t('promoItems.each', { perTicket }),
    perDay && t('promoItems.daily', { perDay }),
    readSizes(sizes).join(', '),
  ],
};
