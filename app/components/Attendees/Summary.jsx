import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Button } from '../common';
import { filterOptions } from './FilterSheet';

function filterWords(event, filters, t) {
  const options = filterOptions(event, filters, [], t);
  const labelOf = name =>
    options[name].find(({ value }) => value === filters[name])?.label;
  return [
    ...Object.keys(options).map(labelOf),
    filters.itemsOwed && t('filters.itemsOwed'),
  ].filter(Boolean);
}

/** How many tickets pass, what they pass, and Select all. */
export default function Summary({ event, list, selection }) {
  const { t } = useTranslation('guests');
  const { total, isSimilar, query } = list;
  const words = filterWords(event, list.filters, t);
  const count = t(isSimilar ? 'attendees.similar' : 'attendees.total', {
    count: total,
  });
  return (
    <View className="min-h-11 flex-row items-center pl-3">
      <Text role="status" className="flex-1 py-1 text-base text-muted">
        {total !== undefined && [count, ...words].join(' · ')}
      </Text>
      {words.length > 0 && (
        <Button
          small
          look="plain"
          label={t('filters.clear')}
          onPress={() => list.setFilters({})}
        />
      )}
      {total > 0 && (
        <Button
          small
          look="plain"
          label={t('selection.all')}
          busy={selection.selectAll.isPending}
          disabled={query.isPlaceholderData}
          onPress={selection.selectAll.mutate}
        />
      )}
    </View>
  );
}
