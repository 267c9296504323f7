import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { mostPressing, useMyDoors } from '../../hooks/staff/useMyDoors';
import { InstallHint } from '../common';
import { DoorRow } from '../Doors';
import Heading from './Heading';

/** Staff reach their door from here, also with no network. Others see nothing. */
export default function DoorShortcuts() {
  const { t } = useTranslation('discover');
  const { items } = useMyDoors();
  if (items.length === 0) return null;
  return (
    <View className="gap-2">
      <Heading title={t('feed.doors')} label={t('feed.allDoors')} to="Doors" />
      <InstallHint />
      {mostPressing(items).map(event => (
        <DoorRow key={event.id} event={event} />
      ))}
    </View>
  );
}
