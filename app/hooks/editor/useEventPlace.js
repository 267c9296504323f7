import { useEffect, useRef, useState } from 'react';
import { nameKey } from '../../../rules/eventClashes';
import { MAX_PLACE_QUERY } from '../../../rules/events';
import { fetchPlaceAt, fetchPlaces } from '../../services/api/places';
import { useStableCallback } from '../common/useStableCallback';

const TYPING_PAUSE_MS = 400;

async function placesIn(text) {
  if (!text.trim()) return [];
  return fetchPlaces(text.slice(0, MAX_PLACE_QUERY));
}

/** The places that the form may mean, likeliest first. */
async function placesFor(city, address) {
  const [named, addressed] = await Promise.all([city, address].map(placesIn));
  if (named.length === 0) return addressed;
  // An address with its country tells one Valencia from the other.
  const isAddressed = ({ lat, lng }) =>
    !city.includes(',') &&
    lat === addressed[0]?.lat &&
    lng === addressed[0].lng;
  return [
    ...named.filter(isAddressed),
    ...named.filter(it => !isAddressed(it)),
  ];
}

/** The fields that follow from the pin, or else from the city or address. */
async function locate({ city, address, lat, lng }) {
  if (lat !== null) {
    const { name, timezone } = await fetchPlaceAt({ lat, lng });
    return { found: { city: city || name, timezone } };
  }
  const choices = await placesFor(city, address);
  const [best] = choices;
  const found = best && {
    lat: best.lat,
    lng: best.lng,
    timezone: best.timezone,
  };
  return { found, choices };
}

/** The values with their pin and zone, for a save that came before the lookup. */
export const placed = async values =>
  values.isPlaced ? values : { ...values, ...(await locate(values)).found };

/** Keeps the pin and the zone in step with what the organizer types or picks. */
export function useEventPlace(values, changeFields) {
  const { city, address, lat, lng, timezone, isPlaced } = values;
  const pinsByCity = useRef(new Map());
  const [choices, setChoices] = useState([]);
  const [error, setError] = useState(null);
  const change = useStableCallback(fields => {
    setError(null);
    changeFields(fields);
  });

  useEffect(() => {
    if (isPlaced || error) return undefined;
    let isCurrent = true;
    const look = async () => {
      const result = await locate({ city, address, lat, lng });
      if (!isCurrent) return;
      setChoices(result.choices ?? []);
      change({ ...result.found, isPlaced: true });
    };
    const timer = setTimeout(
      () => look().catch(failure => isCurrent && setError(failure)),
      TYPING_PAUSE_MS,
    );
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [city, address, lat, lng, isPlaced, error, change]);

  const unpinned = { lat: null, lng: null, isPlaced: false };

  // A name that is typed again means the place that it meant before.
  function typeCity(text) {
    const pins = pinsByCity.current;
    if (lat !== null) pins.set(nameKey(city), { lat, lng, timezone, isPlaced });
    const known = text.trim() && pins.get(nameKey(text));
    if (nameKey(text) !== nameKey(city)) setChoices([]);
    change({ city: text, ...(known || unpinned) });
  }

  return {
    choices,
    error,
    retry: () => setError(null),
    typeCity,
    // Within a city, a corrected address leaves the pin where it was put.
    typeAddress: text =>
      change({ address: text, ...((!city || lat === null) && unpinned) }),
    movePin: point =>
      change({ lat: point.lat, lng: point.lng, isPlaced: false }),
    choose: place =>
      change({
        city: place.name,
        lat: place.lat,
        lng: place.lng,
        timezone: place.timezone,
        isPlaced: true,
      }),
  };
}
