import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { useEditing } from '../../hooks/editor/useEventForm';
import {
  PURPOSES,
  countsDays,
  splitsNight,
  uncovered,
  withStation,
} from '../../utils/eventForm/stations';
import { newId } from '../../utils/ids';
import { Banner, Row, Sheet } from '../common';
import { TextField, ToggleField } from './Field';
import RowList from './RowList';
import { STATION } from './rows/Station';

const ICONS = {
  entrance: 'enter-outline',
  area: 'swap-horizontal-outline',
  desk: 'gift-outline',
};

function PurposeSheet({ onChoose, onClose }) {
  const { t } = useTranslation('editor');
  return (
    <Sheet title={t('stations.purpose')} onClose={onClose}>
      {Object.keys(PURPOSES).map(purpose => (
        <Row
          key={purpose}
          icon={ICONS[purpose]}
          title={t(`purposes.${purpose}.title`)}
          detail={t(`purposes.${purpose}.detail`)}
          onPress={() => onChoose(purpose)}
        />
      ))}
      <Text className="text-sm text-muted">{t('stations.oneIsEnough')}</Text>
    </Sheet>
  );
}

/** Says which levels and items no station serves, without refusing the save. */
function Gaps({ values }) {
  const { t } = useTranslation('editor');
  return Object.entries(uncovered(values)).map(([kind, rows]) => {
    const names = rows.map(row => row.name.trim()).filter(Boolean);
    const text = t(`stations.gaps.${kind}`, { names: names.join(', ') });
    return names.length > 0 && <Banner key={kind} text={text} />;
  });
}

export default function Door({ values }) {
  const { t } = useTranslation('editor');
  const { errors, set } = useEditing();
  const [isAdding, setAdding] = useState(false);
  const add = purpose => {
    const station = { ...PURPOSES[purpose], id: newId(), isNew: true };
    set('stations', withStation(values.stations, station));
    setAdding(false);
  };
  return (
    <>
      <RowList
        list="stations"
        rows={values.stations}
        kind={STATION}
        levels={values.levels}
        items={values.promoItems}
        near={values.startAt}
        onAdd={() => setAdding(true)}
      />
      <Gaps values={values} />
      {(countsDays(values) || errors.dayStartsAt) && (
        <TextField
          path="dayStartsAt"
          value={values.dayStartsAt}
          hint={t('hints.dayStartsAt')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      {countsDays(values) && splitsNight(values) && (
        <Banner text={t('stations.splitsNight')} />
      )}
      {values.levels.some(level => !level.free) && (
        <ToggleField
          path="staffTakePayment"
          value={values.staffTakePayment}
          hint={t('hints.staffTakePayment')}
        />
      )}
      {isAdding && (
        <PurposeSheet onChoose={add} onClose={() => setAdding(false)} />
      )}
    </>
  );
}
