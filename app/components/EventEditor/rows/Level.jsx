import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  CountField,
  TextField,
  TimeField,
  ToggleField,
  binder,
} from '../Field';
import More from '../More';

const RARE = ['atDoor', 'hidden', 'salesStartAt', 'salesEndAt'];

function LevelFields({ row, path, near }) {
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
        {!row.free && <TextField {...field('priceText')} className="flex-1" />}
      </View>
      <ToggleField {...field('free')} hint={t('levels.freeHint')} />
      <More label={t('levels.more')} row={row} path={path} keys={RARE}>
        <ToggleField {...field('atDoor')} hint={t('levels.atDoorHint')} />
        <ToggleField {...field('hidden')} hint={t('levels.hiddenHint')} />
        <TimeField {...field('salesStartAt')} isOptional />
        <TimeField
          {...field('salesEndAt')}
          isOptional
          near={near}
          hint={t('levels.salesHint')}
        />
      </More>
    </>
  );
}

export const LEVEL = {
  titleKey: 'name',
  Fields: LevelFields,
  describe: ({ quantity, free, priceText, sold, atDoor, hidden }, t) => [
    quantity && t('levels.places', { quantity }),
    free ? t('levels.free') : priceText,
    sold && t('levels.sold', { count: sold }),
    atDoor && t('levels.atDoor'),
    hidden && t('levels.hidden'),
  ],
};
