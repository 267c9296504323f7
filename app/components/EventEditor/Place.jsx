import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { useEditing } from '../../hooks/editor/useEventForm';
import { useEventPlace } from '../../hooks/editor/useEventPlace';
import { isReadAsUtc } from '../../utils/eventForm';
import { errorText } from '../../utils/toast';
import { Button, Choices } from '../common';
import { EventMap } from '../Map';
import { TextField } from './Field';

const MAX_CHOICES = 4;

const nameOf = ({ name, region, countryName }) =>
  [name, region !== name && region, countryName].filter(Boolean).join(', ');

function hintFor({ lat, isPlaced }) {
  if (lat !== null) return 'place.confirm';
  return isPlaced ? 'place.unknown' : 'place.looking';
}

export default function Place({ values }) {
  const { t } = useTranslation('editor');
  const place = useEventPlace(values, useEditing().change);
  const { venueName, address, city, lat, lng } = values;
  const pins = useMemo(
    () => (lat === null ? [] : [{ lat, lng, title: t('fields.venueName') }]),
    [lat, lng, t],
  );
  const choices = place.choices.slice(0, MAX_CHOICES);
  const namesPlace = Boolean(city || address || pins[0]);

  return (
    <>
      <TextField path="venueName" value={venueName} />
      <TextField
        path="address"
        value={address}
        onChangeText={place.typeAddress}
      />
      <TextField
        path="city"
        value={city}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={place.typeCity}
      />
      {choices.length > 0 && (
        <Choices
          wrap
          label={t('place.choices')}
          options={choices.map((it, at) => ({ value: at, label: nameOf(it) }))}
          value={choices.findIndex(it => it.lat === lat && it.lng === lng)}
          onChange={at => place.choose(choices[at])}
        />
      )}
      {namesPlace && (
        <>
          <EventMap pins={pins} center={pins[0]} onPick={place.movePin} />
          <Text className="text-sm text-muted">
            {place.error ? errorText(place.error) : t(hintFor(values))}
          </Text>
        </>
      )}
      {place.error && (
        <Button
          small
          look="outlined"
          label={t('common:retry')}
          onPress={place.retry}
        />
      )}
      <TextField
        path="timezone"
        value={values.timezone}
        hint={t(isReadAsUtc(values) ? 'place.zoneUnknown' : 'place.zoneHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
