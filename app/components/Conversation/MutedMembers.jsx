import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import {
  useChatNames,
  useMutedMembers,
  useMuting,
} from '../../hooks/chat/useGroup';
import { Button, Pending, Section } from '../common';

export default function MutedMembers({ groupId }) {
  const { t } = useTranslation('chat', { keyPrefix: 'options' });
  const { nameOf } = useChatNames();
  const muted = useMutedMembers(groupId);
  const { unmute } = useMuting(groupId);
  return (
    <Section icon="volume-mute-outline" title={t('mutedTitle')}>
      {!muted.data && <Pending query={muted} />}
      {muted.data && muted.items.length === 0 && (
        <Text className="text-base text-muted">{t('nobodyMuted')}</Text>
      )}
      {muted.items.map(({ id, displayName }) => (
        <View key={id} className="flex-row items-center gap-3">
          <Text numberOfLines={2} className="flex-1 text-base text-ink">
            {nameOf(displayName)}
          </Text>
          <Button
            small
            look="outlined"
            label={t('unmute')}
            aria-label={t('unmuteName', { name: nameOf(displayName) })}
            onPress={() => unmute(id)}
          />
        </View>
      ))}
      {muted.hasNextPage && (
        <Button
          small
          look="plain"
          label={t('more')}
          busy={muted.isFetchingNextPage}
          onPress={muted.fetchNextPage}
        />
      )}
    </Section>
  );
}
