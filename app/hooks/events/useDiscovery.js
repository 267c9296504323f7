import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { DEFAULT_RADIUS_KM } from '../../../rules/discovery';
import { fetchPlaces } from '../../services/api/places';
import { findPosition } from '../../services/device/position';
import { useSettled } from '../common/useSettled';

const MIN_CITY_LETTERS = 2;

/** `origin` is `{ lat, lng }`, with a `name` when it is a city that was typed. */
function useNearMe() {
  const [origin, setOrigin] = useState(null);
  const [position, setPosition] = useState(null);
  const [radius, setRadius] = useState(DEFAULT_RADIUS_KM);
  const [step, setStep] = useState(null);
  function startFrom(point) {
    setOrigin(point);
    setStep(null);
  }
  async function locate() {
    setStep('locating');
    const found = await findPosition();
    setPosition(found);
    if (found) startFrom(found);
    else setStep('asking');
  }
  return {
    origin,
    position,
    radius,
    setRadius,
    locate,
    startFrom,
    isLocating: step === 'locating',
    asksForCity: step === 'asking',
    stopAsking: () => setStep(null),
  };
}

/** What Discover's controls hold, and the `filters` that they make. */
export function useDiscovery() {
  const [text, setText] = useState('');
  const [view, setView] = useState('list');
  const near = useNearMe();
  const query = useSettled(text.trim());
  const { origin, radius } = near;
  const filters = {
    ...(query && { query }),
    ...(origin && { lat: origin.lat, lng: origin.lng, radius }),
  };
  return { text, setText, view, setView, near, filters };
}

/** The query of the cities that a typed text may mean. */
export function useCities(text) {
  const name = useSettled(text.trim());
  return useQuery({
    queryKey: ['cities', name],
    queryFn: () => fetchPlaces(name),
    enabled: name.length >= MIN_CITY_LETTERS,
  });
}
