import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useInbox } from '../../hooks/chat/useInbox';
import { Button, Empty, HeroCard, PagedList } from '../common';
import GroupRow from './GroupRow';

export default function Inbox() {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  return (
    <PagedList
      query={useInbox()}
      header={
        <HeroCard lead={t('inbox.lead')} title={t('common:titles.messages')} />
      }
      empty={
        <Empty
          icon="chatbubbles-outline"
          title={t('inbox.emptyTitle')}
          hint={t('inbox.emptyHint')}
        >
          <Button
            small
            label={t('inbox.discover')}
            onPress={() => navigation.navigate('Discover')}
          />
        </Empty>
      }
      renderItem={({ item }) => (
        <GroupRow
          group={item}
          onPress={() =>
            navigation.navigate('Conversation', { groupId: item.id })
          }
        />
      )}
    />
  );
}
