import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/** Opens a door as soon as the request to join it is accepted. */
export function useOpenWhenAccepted({ items, requests }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const awaited = useRef([]);
  useEffect(() => {
    const asked = requests.map(request => request.event.id);
    const door = items.find(
      ({ id }) => awaited.current.includes(id) && !asked.includes(id),
    );
    awaited.current = asked;
    if (!door || !isFocused) return;
    navigation.navigate('CheckIn', {
      eventId: door.id,
      stationId: door.stationId,
    });
  }, [isFocused, items, navigation, requests]);
}
