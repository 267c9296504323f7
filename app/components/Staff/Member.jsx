import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStaffMember } from '../../hooks/staff/useStaff';
import { Badge, Button, IconButton, Row } from '../common';

export default function Member({ event, role }) {
  const { t } = useTranslation('staff');
  const { share, remove, isRemoving } = useStaffMember(event, role);
  const { email, displayName, status } = role;
  const isInvited = status === 'invited';
  const name = displayName || email;
  return (
    <View className="rounded-xl bg-card">
      <Row
        title={name}
        detail={name !== email && email}
        trailing={
          <IconButton
            icon="person-remove-outline"
            color="danger"
            label={t('staff.remove', { name })}
            disabled={isRemoving}
            onPress={remove}
          />
        }
      >
        <View className="pt-1">
          <Badge
            tone={isInvited ? 'accent' : 'good'}
            label={t(`staff.${status}.label`)}
          />
        </View>
      </Row>
      {isInvited && (
        <Button
          small
          look="outlined"
          icon="link-outline"
          className="mx-3 mb-3"
          label={t('staff.share')}
          aria-label={`${t('staff.share')}: ${email}`}
          onPress={share}
        />
      )}
    </View>
  );
}
