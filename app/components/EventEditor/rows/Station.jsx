import { useTranslation } from 'react-i18next';
import { ENTRIES } from '../../../../rules/stations';
import { isDesk } from '../../../utils/eventForm/stations';
import {
  ChoiceField,
  CountField,
  TextField,
  TimeField,
  binder,
} from '../Field';
import More from '../More';
import Picks, { namesAmong } from '../Picks';

const RARE = ['opensAt', 'closesAt', 'capacity'];
const CHECK_INS = ENTRIES.filter(entry => !isDesk({ entry }));

function StationFields({ row, path, levels, items, near }) {
  const { t } = useTranslation('editor');
  const field = binder(row, path);
  const hasEntry = !isDesk(row);
  return (
    <>
      <TextField
        {...field('name')}
        placeholder={t(
          row.isMain ? 'common:mainStation' : `stations.examples.${row.entry}`,
        )}
      />
      {(hasEntry || row.isMain) && (
        <ChoiceField
          {...field('entry')}
          options={CHECK_INS.map(value => ({
            value,
            label: t(`entries.${value}.label`),
          }))}
          hint={t(`entries.${row.entry}.hint`)}
        />
      )}
      {(levels.length > 1 || row.levelIds) && (
        <Picks
          {...field('levelIds')}
          list="levels"
          rows={levels}
          allLabel={t('stations.allLevels')}
        />
      )}
      {items.length > 0 && (
        <Picks
          {...field('promoItemIds')}
          list="promoItems"
          rows={items}
          allLabel={t('stations.allItems')}
        />
      )}
      <More
        label={t(hasEntry ? 'stations.more' : 'stations.hours')}
        row={row}
        path={path}
        keys={RARE}
      >
        <TimeField {...field('opensAt')} isOptional near={near} />
        <TimeField
          {...field('closesAt')}
          isOptional
          near={row.opensAt || near}
          hint={t('stations.hoursHint')}
        />
        {hasEntry && (
          <CountField
            {...field('capacity')}
            hint={t('stations.capacityHint')}
          />
        )}
      </More>
    </>
  );
}

function describe({ entry, levelIds, promoItemIds }, t, { levels, items }) {
  const given =
    promoItemIds &&
    (namesAmong(t, 'promoItems', items, promoItemIds).join(', ') ||
      t('stations.noItems'));
  return [
    t(`entries.${entry}.summary`),
    levelIds && namesAmong(t, 'levels', levels, levelIds).join(', '),
    items.length > 0 && (given ?? t('stations.allItems')),
  ];
}

export const STATION = { titleKey: 'name', Fields: StationFields, describe };
