import { useTranslation } from 'react-i18next';
import { useStaff } from '../../hooks/staff/useStaff';
import { Empty, PagedList, Screen } from '../common';
import InvitationForm from './InvitationForm';
import Member from './Member';

export default function StaffList({ event }) {
  const { t } = useTranslation('staff');
  const isOpen = event.status !== 'cancelled';
  return (
    <Screen
      scroll={false}
      footer={isOpen && <InvitationForm eventId={event.id} />}
    >
      <PagedList
        query={useStaff(event.id)}
        empty={
          <Empty
            icon="id-card-outline"
            title={t('staff.none')}
            hint={t(
              isOpen ? 'staff.noneHint' : 'tickets:errors.event_cancelled',
            )}
          />
        }
        renderItem={({ item }) => (
          <Member key={item.id} event={event} role={item} />
        )}
      />
    </Screen>
  );
}
