import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useBuyer } from '../../hooks/guests/useBuyer';
import { Button, IconButton } from '../common';

/** Stands above the list while it shows one buyer's tickets. */
export default function BuyerBar({ eventId, buyer, onClose }) {
  const { t } = useTranslation('guests');
  const name = [buyer.displayName, buyer.email].filter(Boolean).join(' · ');
  const { isBlocked, isPending, block, unblock } = useBuyer(
    eventId,
    buyer.id,
    name,
  );
  return (
    <View className="mx-3 mt-2 rounded-xl bg-card">
      <View className="flex-row items-center py-1 pl-3">
        <Text numberOfLines={2} className="flex-1 text-base text-ink">
          {t(isBlocked ? 'buyer.blocked' : 'buyer.title', { name })}
        </Text>
        <IconButton icon="close" label={t('buyer.close')} onPress={onClose} />
      </View>
      <View className="flex-row flex-wrap gap-2 px-3 pb-3">
        <Button
          small
          look="danger"
          label={t('buyer.block')}
          busy={isPending}
          onPress={block}
        />
        {isBlocked && (
          <Button
            small
            look="outlined"
            label={t('buyer.unblock')}
            disabled={isPending}
            onPress={unblock}
          />
        )}
      </View>
    </View>
  );
}
