import {
  useIsFocused,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useState } from 'react';
import { usePreference } from '../common/usePreference';
import { useUser } from '../account/useSession';

const isAtHome = ({ routes: [tabs, ...above] }) =>
  above.length === 0 && !tabs.state?.index;

/** NavigationContainer props that reopen the door at which the app was closed. */
export function useLastDoor() {
  const ref = useNavigationContainerRef();
  const userId = useUser()?.id;
  const [last, setLast] = usePreference('lastDoor');

  function remember({ routes }) {
    const eventId = routes.findLast(({ name }) => name === 'CheckIn')?.params
      .eventId;
    if (eventId !== last?.eventId) setLast(eventId && { eventId, userId });
  }
  function onReady() {
    const state = ref.getRootState();
    // A link that opened the app comes first.
    if (last && last.userId === userId && isAtHome(state)) {
      ref.navigate('CheckIn', { eventId: last.eventId });
    } else {
      remember(state);
    }
  }
  return { ref, onReady, onStateChange: remember };
}

/** False until this screen is first in front, with no door about to cover it. */
export function useHasShown() {
  const [last] = usePreference('lastDoor');
  const isShown = useIsFocused() && !last;
  const [hasShown, setShown] = useState(isShown);
  if (isShown && !hasShown) setShown(true);
  return hasShown;
}
