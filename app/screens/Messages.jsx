import { useTranslation } from 'react-i18next';
import { Unsent } from '../components/Chat';
import {
  Button,
  Empty,
  HeroCard,
  PagedList,
  Screen,
  Section,
} from '../components/common';
import { GroupRow } from '../components/Messages';
import { useInbox } from '../hooks/chat/useInbox';

export default function Messages({ navigation }) {
  const { t } = useTranslation('chat');
  const inbox = useInbox();
  const header = (
    <>
      <HeroCard lead={t('inbox.lead')} title={t('common:titles.messages')} />
      {inbox.strays.length > 0 && (
        <Section icon="alert-circle-outline" title={t('inbox.notSent')}>
          {inbox.strays.map(entry => (
            <Unsent key={entry.id} entry={entry} />
          ))}
        </Section>
      )}
    </>
  );
  const empty = (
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
  );
  return (
    <Screen scroll={false}>
      <PagedList
        query={inbox}
        header={header}
        empty={empty}
        renderItem={({ item }) => (
          <GroupRow
            group={item}
            onPress={() =>
              navigation.navigate('Conversation', { groupId: item.id })
            }
          />
        )}
      />
    </Screen>
  );
}
