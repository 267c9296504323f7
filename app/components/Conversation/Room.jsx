import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { useSendMessage } from '../../hooks/chat/useChatOutbox';
import { useChatNames } from '../../hooks/chat/useGroup';
import { useSocketOpen } from '../../hooks/common/useSocketOpen';
import { Banner, IconButton, Screen } from '../common';
import Composer from './Composer';
import Options from './Options';
import Transcript from './Transcript';

const optionsButton = (label, onPress) =>
  function OptionsButton() {
    return (
      <IconButton icon="ellipsis-horizontal" label={label} onPress={onPress} />
    );
  };

export default function Room({ group }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const title = useChatNames().titleOf(group);
  const isOnline = useSocketOpen();
  const sendMessage = useSendMessage(group.id);
  const list = useRef(null);
  const [showsOptions, setShowsOptions] = useState(false);

  useLayoutEffect(() => {
    const open = () => setShowsOptions(true);
    const headerRight = optionsButton(t('options.label'), open);
    navigation.setOptions({ title, headerRight });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, t, title]);

  const send = body => {
    sendMessage(body);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  };

  const silence =
    (group.isClosed && 'errors.organizer_gone') ||
    (group.muted && 'conversation.muted');
  const footer = silence ? (
    <Banner tone="neutral" icon="volume-mute" text={t(silence)} />
  ) : (
    <>
      {!isOnline && (
        <Text role="status" className="text-center text-sm text-muted">
          {t('conversation.offline')}
        </Text>
      )}
      <Composer groupId={group.id} onSend={send} />
    </>
  );
  return (
    <Screen scroll={false} footer={footer}>
      {/* After an erasure, every message that is held is read again. */}
      <Transcript key={group.erasures} ref={list} group={group} />
      {showsOptions && (
        <Options group={group} onClose={() => setShowsOptions(false)} />
      )}
    </Screen>
  );
}
