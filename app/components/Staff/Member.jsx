import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { may } from '../../../rules/roles';
import { useStaffMember, useStationOptions } from '../../hooks/staff/useStaff';
import { Badge, Button, Icon, IconButton, Tappable } from '../common';

const LINE =
  'min-h-12 flex-row items-center gap-2 rounded-xl bg-card px-3 py-1';

function Who({ name, details }) {
  return (
    <View className="flex-1">
      <Text
        numberOfLines={1}
        className="text-base font-semibold leading-5 text-ink"
      >
        {name}
      </Text>
      <Text numberOfLines={2} className="text-sm leading-5 text-muted">
        {details.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

function Request({ event, role, name, details }) {
  const { t } = useTranslation('staff');
  const { approve, remove, isBusy } = useStaffMember(event, role);
  const who = `${name}, ${role.number}`;
  return (
    <View className={`border-2 border-accent ${LINE}`}>
      <Text className="text-2xl font-bold text-ink">{role.number}</Text>
      <Who name={name} details={details} />
      <Button
        small
        label={t('accept')}
        meaning={role.id}
        aria-label={`${t('accept')}: ${who}`}
        disabled={isBusy}
        onPress={approve}
      />
      <IconButton
        icon="close"
        color="danger"
        label={`${t('turnAway')}: ${who}`}
        disabled={isBusy}
        onPress={remove}
      />
    </View>
  );
}

export default function Member({ event, role, onOpen }) {
  const { t } = useTranslation('staff');
  const { email, displayName, status, stationId } = role;
  const station = useStationOptions(event).find(it => it.value === stationId);
  const name = displayName || email;
  const contact = email ?? t('joinedByQr');
  const details = [station?.label, name !== contact && contact];
  if (status === 'waiting') {
    return (
      <Request
        event={event}
        role={role}
        name={name}
        details={[station?.label, email ?? t('waiting.label')]}
      />
    );
  }
  const mayChange =
    role.role !== 'manager' || may(event.role, 'appointManagers');
  return (
    <Tappable
      role="button"
      meaning={role.id}
      disabled={!mayChange}
      onPress={onOpen}
      className={`active:opacity-60 ${LINE}`}
    >
      <Who name={name} details={[t(`role.${role.role}`), ...details]} />
      {status !== 'active' && (
        <View>
          <Badge
            tone={status === 'invited' ? 'accent' : 'neutral'}
            label={t(`${status}.label`)}
          />
        </View>
      )}
      {mayChange && <Icon name="chevron-forward" color="muted" size={20} />}
    </Tappable>
  );
}
