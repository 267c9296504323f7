import { useTranslation } from 'react-i18next';
import { useStaffMember } from '../../hooks/staff/useStaff';
import { Button, Sheet } from '../common';
import PlaceChoices from './PlaceChoices';

export default function MemberSheet({ event, role, onClose }) {
  const { t } = useTranslation('staff');
  const { share, change, remove, isBusy } = useStaffMember(event, role);
  return (
    <Sheet title={role.displayName || role.email} onClose={onClose}>
      {role.status !== 'declined' && (
        <PlaceChoices
          event={event}
          place={role}
          hasAddress={Boolean(role.email)}
          onChange={change}
        />
      )}
      {role.status === 'invited' && (
        <Button
          small
          look="outlined"
          icon="link-outline"
          label={t('share')}
          onPress={share}
        />
      )}
      <Button
        small
        look="danger"
        label={t(`${role.status}.remove`)}
        disabled={isBusy}
        onPress={remove}
      />
    </Sheet>
  );
}
