import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDoorFlags } from '../../hooks/overview/useDoorOverview';
import { Choices, Empty, PagedList } from '../common';
import Adoption from './Adoption';
import Flag from './Flag';

export default function Flags({ overview }) {
  const { event, flagged, removedStaff, serverTime } = overview;
  const { t } = useTranslation('overview');
  const [handled, setHandled] = useState(false);
  const query = useDoorFlags(event.id, handled);
  const header = (
    <>
      <Choices
        wrap
        label={t('flags.filter')}
        options={[
          { value: false, label: t('flags.open', { flagged }) },
          { value: true, label: t('flags.handled') },
        ]}
        value={handled}
        onChange={setHandled}
      />
      {removedStaff.map(person => (
        <Adoption key={person.byUserId} eventId={event.id} person={person} />
      ))}
    </>
  );
  return (
    <PagedList
      query={query}
      header={header}
      empty={
        removedStaff.length > 0 ? null : (
          <Empty
            icon="checkmark-done-outline"
            title={t(handled ? 'flags.noneHandled' : 'flags.noneOpen')}
            hint={t('flags.noneHint')}
          />
        )
      }
      // The key keeps a recycled row from showing another flag's spinner.
      renderItem={({ item }) => (
        <Flag key={item.id} event={event} flag={item} now={serverTime} />
      )}
    />
  );
}
