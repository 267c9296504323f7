import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readTicketCode } from '../../../rules/ticketCode';
import { Banner, Empty, SearchInput } from '../common';
import Panel from './Panel';
import TicketRow from './TicketRow';

const LONGEST_SEARCH = 200;

const Hit = memo(({ hit, ticket, verdict, level, onOpen }) => (
  <TicketRow
    ticket={ticket}
    verdict={verdict}
    detail={[level, ticket.holderEmail].filter(Boolean).join(' · ')}
    onOpen={() => onOpen(hit)}
  />
));

export default function SearchPanel({ checkIn }) {
  const { t } = useTranslation('door');
  const { door, status, scan, open, closePanel } = checkIn;
  const [text, setText] = useState('');
  // eslint-disable-next-line react-hooks/exhaustive-deps -- a new status means that the list changed
  const hits = useMemo(() => door.search(text), [door, text, status]);
  const levelOf = ticket =>
    status.levels.find(level => level.id === ticket.levelId)?.name;
  const state = text.trim().length < 2 ? 'start' : 'none';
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
      topic={text}
      isLoading={status.counting && state !== 'start'}
      rows={hits.map(({ ref, ticket, verdict }, place) => (
        <Hit
          // eslint-disable-next-line react/no-array-index-key -- new words in a row cost far less than a new row
          key={place}
          hit={ref}
          ticket={ticket}
          verdict={verdict}
          level={levelOf(ticket)}
          onOpen={open}
        />
      ))}
      empty={
        <Empty
          icon="search-outline"
          title={t(`search.${state}`)}
          hint={t(`search.${state}Hint`)}
        />
      }
    />
  );
}
