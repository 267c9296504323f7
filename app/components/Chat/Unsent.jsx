import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useUnsentActions } from '../../hooks/chat/useChatOutbox';
import { errorText } from '../../utils/toast';
import { Button } from '../common';

export default function Unsent({ entry }) {
  const { t } = useTranslation('chat');
  const { discard, retry } = useUnsentActions();
  const { body, failure } = entry;
  return (
    <View className="items-end pt-1">
      <View
        className={`max-w-[82%] rounded-2xl rounded-br-md border border-dashed px-3 py-2 ${failure ? 'border-danger' : 'border-muted'}`}
      >
        <Text selectable className="text-base text-ink">
          {body}
        </Text>
        {failure ? (
          <Text role="alert" className="text-sm text-danger">
            {t('outbox.failed', { reason: errorText(failure) })}
          </Text>
        ) : (
          <Text className="text-right text-xs text-muted">
            {t('outbox.pending')}
          </Text>
        )}
      </View>
      {failure && (
        <View className="flex-row">
          <Button
            small
            look="plain"
            label={t('outbox.discard')}
            onPress={() => discard(entry)}
          />
          <Button
            small
            look="plain"
            label={t('common:retry')}
            onPress={() => retry(entry)}
          />
        </View>
      )}
    </View>
  );
}
