import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { useChatOutbox } from '../../hooks/chat/useChatOutbox';
import { useChatNames, useLeaveGroup } from '../../hooks/chat/useGroup';
import { useReadMark } from '../../hooks/chat/useReadMark';
import { useSocketOpen } from '../../hooks/common/useSocketOpen';
import { useTranscript } from '../../hooks/chat/useTranscript';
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
  const { messages, history } = useTranscript(group);
  const outbox = useChatOutbox(group.id, messages);
  const leave = useLeaveGroup(group);
  const list = useRef(null);
  const [showsOptions, setShowsOptions] = useState(false);
  useReadMark(group, messages.at(-1)?.seq ?? 0);

  useLayoutEffect(() => {
    const open = () => setShowsOptions(true);
    const headerRight = optionsButton(t('options.label'), open);
    navigation.setOptions({ title, headerRight });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, t, title]);

  const send = body => {
    outbox.send(body);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  };

  const footer = group.muted ? (
    <Banner tone="neutral" icon="volume-mute" text={t('conversation.muted')} />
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
      <Transcript
        ref={list}
        group={group}
        messages={messages}
        history={history}
        outbox={outbox}
      />
      {showsOptions && (
        <Options
          group={group}
          onLeave={leave}
          onClose={() => setShowsOptions(false)}
        />
      )}
    </Screen>
  );
}
