import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useChatDraft } from '../../hooks/chat/useChatDraft';
import { IconButton, Input } from '../common';
import { typingProps } from './typing';

export default function Composer({ groupId, onSend }) {
  const { t } = useTranslation('chat', { keyPrefix: 'composer' });
  const { text, setText, error, canSend, send } = useChatDraft(groupId, onSend);
  const input = useRef(null);
  return (
    <View className="flex-row items-end gap-2">
      <Input
        ref={input}
        multiline
        hideLabel
        className="flex-1"
        label={t('label')}
        placeholder={t('label')}
        value={text}
        error={error}
        onChangeText={setText}
        {...typingProps(send)}
      />
      <IconButton
        icon="arrow-up"
        label={t('send')}
        color={canSend ? 'night' : 'muted'}
        className={`mb-0.5 ${canSend ? 'bg-accent' : 'bg-line'}`}
        disabled={!canSend}
        onPress={() => {
          send();
          // In a browser the button takes the focus, which closes the keyboard.
          input.current.focus();
        }}
      />
    </View>
  );
}
