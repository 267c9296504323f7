import { memo, useDeferredValue, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { isSearchable } from '../../../rules/search/patterns';
import { readTicketCode } from '../../../rules/ticketCode';
import { useDoorWords } from '../../hooks/door/useDoorWords';
import { codeAtEnd } from '../../utils/codeAtEnd';
import { sameProps } from '../../utils/sameProps';
import { offersWalkUps } from '../../utils/visit/setting';
import { Banner, Button, Empty, SearchInput } from '../common';
import { isBrief } from './DoorAnswers';
import Panel from './Panel';
import ShortList from './ShortList';
import TicketRow from './TicketRow';

const LONGEST_SEARCH = 200;
// The rows above a phone's keyboard. The rest are drawn once these are painted.
const URGENT_ROWS = 4;

const Hit = memo(({ guest, job, levels, questions, onOpen }) => {
  const { answer } = useDoorWords();
  const { levelId, answers, holderEmail } = guest.ticket;
  const facts = [
    levels.find(level => level.id === levelId)?.name,
    ...questions
      .filter(({ id }) => answers[id] && isBrief({ value: answers[id] }))
      .map(({ id, label }) => `${label}\u00a0${answer(answers[id])}`),
    holderEmail,
  ];
  return (
    <TicketRow
      guest={guest}
      job={job}
      detail={facts.filter(Boolean).join(' · ')}
      meaning={guest.ref}
      onOpen={() => onOpen(guest.ref)}
    />
  );
}, sameProps);

export default function SearchPanel({ door, status, setting, actions }) {
  const { t } = useTranslation('door');
  const [text, setText] = useState('');
  const { hits, more, similar } = useSyncExternalStore(door.subscribe, () =>
    door.search(text),
  );
  const lagging = useDeferredValue(hits);
  const shown = hits.map((hit, place) =>
    place < URGENT_ROWS ? hit : lagging[place],
  );
  const state = isSearchable(text) ? 'none' : 'start';
  const isFound = hits.length > 0 && !similar;

  // A keyboard-type scanner types here while the field has the focus, after
  // whatever staff had typed, and ends with Enter or Tab.
  const takeScan = () => {
    const code = codeAtEnd(text, actions.isListed);
    if (code) actions.scan(code);
    // So short a barcode could have been typed as a bib: Express leaves it be.
    else if (!isFound && actions.isListed(text)) actions.open(door.refOf(text));
  };

  const warnings = [
    !status.listComplete && <Banner key="partial" text={t('search.partial')} />,
    similar && (
      <Banner key="similar" icon="help-circle" text={t('search.similar')} />
    ),
    more && (
      <Text key="more" className="px-1 text-base text-muted">
        {t('search.more', { count: hits.length })}
      </Text>
    ),
  ].filter(Boolean);

  return (
    <Panel
      onClose={actions.closePanel}
      top={
        <SearchInput
          autoFocus
          label={t('search.label')}
          maxLength={LONGEST_SEARCH}
          value={text}
          // A pasted code comes with no Enter.
          onChangeText={typed =>
            readTicketCode(typed) && actions.isListed(typed)
              ? actions.scan(typed)
              : setText(typed)
          }
          onSubmitEditing={takeScan}
          onBlur={takeScan}
        />
      }
      warning={warnings.length > 0 && warnings}
      footer={
        state === 'none' &&
        offersWalkUps(status, setting) && (
          <Button
            small={isFound}
            look={isFound ? 'outlined' : 'filled'}
            icon="person-add"
            label={t('walkUp.open')}
            onPress={() => actions.openPanel('walkUp', { typed: text })}
          />
        )
      }
    >
      <ShortList
        topic={text}
        rows={shown.filter(Boolean).map((guest, place) => (
          <Hit
            // eslint-disable-next-line react/no-array-index-key -- new words in a row cost far less than a new row
            key={place}
            guest={guest}
            job={setting.job}
            levels={status.levels}
            questions={status.questions}
            onOpen={actions.open}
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
    </Panel>
  );
}
