import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { IconButton } from '../common';
import Tray from './Tray';

/**
 * Takes the camera's place, and leaves the status in view. It is headed by a
 * `title`, or by any other `top`.
 */
export default function Panel({
  title,
  top,
  warning,
  onClose,
  footer,
  className = 'flex-1',
  children,
}) {
  const { t } = useTranslation();
  return (
    <Tray className={className}>
      <View className="min-h-16 flex-row items-center gap-1 pb-2 pl-3 pr-1 pt-3">
        <View className="flex-1">
          {top ?? (
            <Text
              role="heading"
              aria-level={2}
              className="pl-1 text-xl font-semibold text-ink"
            >
              {title}
            </Text>
          )}
        </View>
        {onClose && (
          <IconButton icon="close" label={t('close')} onPress={onClose} />
        )}
      </View>
      {warning && <View className="gap-1 px-3 pb-2">{warning}</View>}
      {children}
      {footer && (
        <View className="gap-2 border-t border-line p-3">{footer}</View>
      )}
    </Tray>
  );
}
