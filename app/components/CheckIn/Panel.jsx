import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../common';
import Tray from './Tray';

const Gap = () => <View className="h-2" />;

/** A list that takes the camera's place, and leaves the status in view. */
export default function Panel({ top, warning, onClose, ...list }) {
  const { t } = useTranslation();
  return (
    <Tray className="flex-1">
      <View className="flex-row items-center gap-1 pb-2 pl-3 pr-1 pt-3">
        <View className="flex-1">{top}</View>
        <IconButton icon="close" label={t('close')} onPress={onClose} />
      </View>
      {warning && <View className="px-3 pb-2">{warning}</View>}
      <FlashList
        contentContainerStyle={{ paddingHorizontal: 12, paddingBottom: 12 }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        automaticallyAdjustKeyboardInsets
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={Gap}
        {...list}
      />
    </Tray>
  );
}
