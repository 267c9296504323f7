import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_SEARCH_LENGTH } from '../../../rules/registrations';
import { Button, SearchInput } from '../common';
import ExportSheet from './ExportSheet';
import FilterSheet from './FilterSheet';

export default function Toolbar({ event, list }) {
  const { t } = useTranslation('guests');
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const count = list.filterCount;
  return (
    <View className="gap-2 px-3 pt-3">
      <SearchInput
        label={t('attendees.search')}
        maxLength={MAX_SEARCH_LENGTH}
        value={list.search}
        onChangeText={list.setSearch}
      />
      <View className="flex-row gap-2">
        <Button
          small
          look={count > 0 ? 'filled' : 'outlined'}
          icon="funnel-outline"
          className="flex-1"
          label={t(count > 0 ? 'filters.some' : 'filters.title', { count })}
          onPress={() => setSheet('filters')}
        />
        <Button
          small
          look="outlined"
          icon="share-outline"
          className="flex-1"
          label={t('export.action')}
          busy={list.download.isPending}
          disabled={!list.total}
          onPress={() => setSheet('export')}
        />
      </View>
      {sheet === 'filters' && (
        <FilterSheet event={event} list={list} onClose={close} />
      )}
      {sheet === 'export' && <ExportSheet list={list} onClose={close} />}
    </View>
  );
}
