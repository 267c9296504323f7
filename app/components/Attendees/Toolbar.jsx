import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_SEARCH_LENGTH } from '../../../rules/guests';
import { useExport } from '../../hooks/guests/useAttendees';
import { usePrinting } from '../../hooks/guests/usePrinting';
import { fetchAttendeeIds } from '../../services/api/attendees';
import { Button, SearchInput } from '../common';
import FilterSheet from './FilterSheet';
import MenuSheet, { exportChoices, printChoices } from './MenuSheet';

const Tool = props => <Button small look="outlined" {...props} />;

export function AddButtons({ event, className }) {
  const { t } = useTranslation('guests');
  const { navigate } = useNavigation();
  const open = screen => () => navigate(screen, { eventId: event.id });
  return (
    event.status === 'published' && (
      <View className="flex-row gap-2">
        <Tool
          className={className}
          label={t('import.action')}
          onPress={open('ImportGuests')}
        />
        <Tool
          look="filled"
          className={className}
          label={t('add.title')}
          onPress={open('AddGuests')}
        />
      </View>
    )
  );
}

export default function Toolbar({ event, list, isWide }) {
  const { t } = useTranslation('guests');
  const { navigate } = useNavigation();
  const [sheet, setSheet] = useState(null);
  const { params, total } = list;
  const exporting = useExport(event, params);
  const printing = usePrinting(event, () => fetchAttendeeIds(event.id, params));
  const match = () => navigate('MatchPayments', { eventId: event.id });
  const menus = {
    export: {
      title: t('export.title', { count: total }),
      choices: exportChoices(t, exporting.mutate),
    },
    print: {
      title: t('print.title', { count: total }),
      choices: printChoices(t, printing.mutate),
    },
    more: {
      title: t('attendees.more'),
      choices: [
        {
          icon: 'cash-outline',
          title: t('match.title'),
          detail: t('match.detail'),
          onPress: match,
        },
        {
          icon: 'print-outline',
          title: t('print.action'),
          detail: t('print.detail'),
          onPress: () => setSheet('print'),
        },
      ],
    },
  };
  const opens = (name, label) => ({
    label,
    className: isWide ? '' : 'grow',
    onPress: () => setSheet(name),
  });
  const close = () => setSheet(null);
  return (
    <View className={`gap-2 px-3 pt-3 ${isWide ? 'flex-row' : ''}`}>
      <SearchInput
        className={isWide ? 'flex-1' : ''}
        style={isWide ? { minHeight: 44 } : undefined}
        label={t('attendees.search')}
        maxLength={MAX_SEARCH_LENGTH}
        value={list.search}
        onChangeText={list.setSearch}
      />
      <View className="flex-row flex-wrap gap-2">
        <Tool {...opens('filters', t('filters.title'))} />
        <Tool
          {...opens('export', t('export.action'))}
          busy={exporting.isPending}
          disabled={!total}
        />
        <Tool
          {...(isWide
            ? opens('print', t('print.action'))
            : opens('more', t('attendees.more')))}
          busy={printing.isPending}
          disabled={!total}
        />
        {isWide && <Tool label={t('match.title')} onPress={match} />}
        {isWide && <AddButtons event={event} />}
      </View>
      {sheet === 'filters' && (
        <FilterSheet event={event} list={list} onClose={close} />
      )}
      {sheet in menus && <MenuSheet {...menus[sheet]} onClose={close} />}
    </View>
  );
}
