import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Pending } from '../common';
import ShortList from './ShortList';
import Tray from './Tray';

/** A list that takes the camera's place, and leaves the status in view. */
export default function Panel({
  top,
  warning,
  onClose,
  rows,
  empty,
  isLoading,
  topic,
}) {
  const { t } = useTranslation();
  return (
    <Tray className="flex-1">
      <View className="flex-row items-center gap-1 pb-2 pl-3 pr-1 pt-3">
        <View className="flex-1">{top}</View>
        <IconButton icon="close" label={t('close')} onPress={onClose} />
      </View>
      {warning && <View className="px-3 pb-2">{warning}</View>}
      <ShortList
        rows={rows}
        topic={topic}
        empty={isLoading ? <Pending query={{}} /> : empty}
      />
    </Tray>
  );
}
