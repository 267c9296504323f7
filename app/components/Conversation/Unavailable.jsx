import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../utils/toast';
import { Button, Empty } from '../common';

export default function Unavailable({ error }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  return (
    <Empty icon="lock-closed-outline" title={errorText(error)}>
      <Button
        small
        label={t('conversation.toMessages')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Messages' })}
      />
    </Empty>
  );
}
