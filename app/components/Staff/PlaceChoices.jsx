import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { may } from '../../../rules/roles';
import { STAFF_ROLES } from '../../../rules/staff';
import { useStationOptions } from '../../hooks/staff/useStaff';
import { Choices, LabelledChoices } from '../common';

/** Someone's role and station, as far as there is a choice. */
export default function PlaceChoices({ event, place, hasAddress, onChange }) {
  const { t } = useTranslation('staff');
  const stations = useStationOptions(event);
  return (
    <>
      {hasAddress && may(event.role, 'appointManagers') && (
        <>
          <Choices
            label={t('role.label')}
            options={STAFF_ROLES.map(value => ({
              value,
              label: t(`role.${value}`),
            }))}
            value={place.role}
            onChange={role => onChange({ role })}
          />
          <Text className="text-sm text-muted">
            {t(`role.${place.role}Hint`)}
          </Text>
        </>
      )}
      {stations.length > 0 && (
        <LabelledChoices
          label={t('station.label')}
          options={stations}
          value={place.stationId}
          onChange={stationId => onChange({ stationId })}
        />
      )}
    </>
  );
}
