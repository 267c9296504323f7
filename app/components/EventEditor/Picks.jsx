import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useEditing } from '../../hooks/editor/useEventForm';
import { Toggle } from '../common';
import { Fault, labelKeyOf, rowNameOf } from './Field';

/** The names of those of a list's rows whose id is in `ids`. */
export const namesAmong = (t, list, rows, ids) =>
  rows.flatMap(({ id, name }, at) =>
    ids.includes(id) ? [name.trim() || rowNameOf(t, list, at)] : [],
  );

/**
 * Some of the event's levels or items, by their ids. With `allLabel` the value
 * may be null, which also takes in those that are added later.
 */
export default function Picks({ path, value, list, rows, allLabel }) {
  const { t } = useTranslation('editor');
  const { set } = useEditing();
  const label = t(labelKeyOf(path));
  const pick = id => isPicked =>
    set(path, isPicked ? [...value, id] : value.filter(it => it !== id));
  return (
    <View role="group" aria-label={label}>
      <Text className="text-base text-muted">{label}</Text>
      {allLabel && (
        <Toggle
          label={allLabel}
          value={!value}
          onChange={isAll => set(path, isAll ? null : [])}
        />
      )}
      {value && (
        <View className={allLabel && 'border-l-2 border-line pl-3'}>
          {rows.map(({ id, name }, at) => (
            <Toggle
              key={id}
              label={name.trim() || rowNameOf(t, list, at)}
              value={value.includes(id)}
              onChange={pick(id)}
            />
          ))}
        </View>
      )}
      <Fault path={path} />
    </View>
  );
}
