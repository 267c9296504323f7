import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  Text,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { resumeToast } from '../../utils/toast';
import IconButton from './IconButton';
import Toasts from './Toasts';

/** A panel over the bottom of the screen. Render it only while it is open. */
export default function Sheet({ title, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useEffect(() => resumeToast, []);
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          className="flex-1 justify-end bg-black/60"
          style={{ paddingTop: insets.top + 24 }}
        >
          <View
            className="w-full max-w-2xl shrink self-center rounded-t-3xl border border-b-0 border-line bg-page"
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center gap-2 pl-4 pr-2 pt-2">
              <Text
                role="heading"
                className="flex-1 text-xl font-semibold text-ink"
              >
                {title}
              </Text>
              <IconButton icon="close" label={t('close')} onPress={onClose} />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-3 p-4"
            >
              {children}
            </ScrollView>
          </View>
        </View>
      </KeyboardAvoidingView>
      {/* The app's own toasts lie under a modal. */}
      <Toasts />
    </Modal>
  );
}
