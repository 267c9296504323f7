import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readTicketCode } from '../../../rules/ticketCode';
import { Banner, Empty, SearchInput } from '../common';
import Panel from './Panel';
import TicketRow from './TicketRow';

const LONGEST_SEARCH = 200;

export default function SearchPanel({ checkIn }) {
  const { t } = useTranslation('door');
  const { door, status, scan, open, closePanel } = checkIn;
  const [text, setText] = useState('');
  const sought = useDeferredValue(text);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- a new status means that the list changed
  const hits = useMemo(() => door.search(sought), [door, sought, status]);
  const levelOf = ticket =>
    status.levels.find(level => level.id === ticket.levelId)?.name;
  const state = sought.trim().length < 2 ? 'start' : 'none';
  return (
    <Panel
      onClose={closePanel}
      top={
        <SearchInput
          autoFocus
          label={t('search.label')}
          maxLength={LONGEST_SEARCH}
          value={text}
          // A keyboard-type scanner types here while the field has the focus.
          onChangeText={typed =>
            readTicketCode(typed) ? scan(typed) : setText(typed)
          }
        />
      }
      warning={!status.listComplete && <Banner text={t('search.partial')} />}
      data={hits}
      keyExtractor={hit => hit.ticket.id}
      renderItem={({ item: { ref, ticket, verdict } }) => (
        <TicketRow
          ticket={ticket}
          verdict={verdict}
          detail={[levelOf(ticket), ticket.holderEmail]
            .filter(Boolean)
            .join(' · ')}
          onOpen={() => open(ref)}
        />
      )}
      ListEmptyComponent={
        <Empty
          icon="search-outline"
          title={t(`search.${state}`)}
          hint={t(`search.${state}Hint`)}
        />
      }
    />
  );
}
