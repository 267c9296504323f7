import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useSelector, useStore } from 'react-redux';
import { selectTickets } from '../../redux/ticketsSlice';
import { pushGateway } from '../../services/api/pushGateway';
import { refetchAfresh } from '../../services/api/queryClient';
import { onSocket } from '../../services/api/socket';
import * as tray from '../../services/device/tray';
import { hidePushToast, toastPush } from '../../utils/toast';
import { MY_DOORS } from '../staff/useMyDoors';
import { useChanged } from '../common/useChanged';
import { useOpenNotification } from './useOpenNotification';
import { usePreference } from '../common/usePreference';
import { syncReminders, useReminders } from './useReminders';
import { useStableCallback } from '../common/useStableCallback';
import { refreshNotifications } from './useUnreadCount';

/** The name of the screen in front; undefined until navigation is ready. */
function useRouteName() {
  const navigation = useNavigation();
  const subscribe = useCallback(
    onChange => navigation.addListener('state', onChange),
    [navigation],
  );
  return useSyncExternalStore(
    subscribe,
    () => navigation.getCurrentRoute()?.name,
  );
}

/** Asks once, when the use is plain: over a first ticket, or over the list. */
function usePermissionPrompt(routeName) {
  const store = useStore();
  const [hasAsked, setAsked] = usePreference('hasAskedToNotify');
  const hasTickets = useSelector(state => selectTickets(state).length > 0);
  const isMoment =
    routeName === 'Notifications' || (routeName === 'MyTickets' && hasTickets);
  useEffect(() => {
    if (hasAsked || !isMoment) return;
    setAsked(true);
    tray.askPermission().finally(() => syncReminders(store));
  }, [hasAsked, isMoment, setAsked, store]);
}

function useCatchingUp() {
  // A failure is mended when the socket next opens.
  useEffect(
    () => onSocket('open', () => pushGateway.register().catch(() => {})),
    [],
  );
  // With no id it is after a gap, and so for every notification that was missed.
  useChanged('transfer', refreshNotifications);
  useChanged('event', ({ id }) => id && refreshNotifications());
  useChanged('invitation', ({ id }) => {
    if (!id) return;
    refreshNotifications();
    refetchAfresh(MY_DOORS);
  });
}

/** While signed in: shows each push, and opens the one that is tapped. */
export function usePush() {
  const routeName = useRouteName();
  const open = useOpenNotification();
  const isShownByPhone = useReminders();
  usePermissionPrompt(routeName);
  useCatchingUp();

  // Nothing may cover a verdict, or be mistaken for its sound.
  const isAtDoor = routeName === 'CheckIn';
  useEffect(() => {
    tray.setQuiet(isAtDoor);
    if (isAtDoor) hidePushToast();
  }, [isAtDoor]);

  const toast = useStableCallback(notification => {
    if (!isAtDoor) toastPush(notification, () => open(notification));
  });
  const receive = useStableCallback(async notification => {
    refreshNotifications();
    const { title, body, eventTitle, ...data } = notification;
    if (data.read || isShownByPhone(notification)) return;
    if (await tray.isAllowed()) {
      tray
        .show({ id: data.id, title, body, data })
        .catch(() => toast(notification));
    } else {
      toast(notification);
    }
  });
  useEffect(() => pushGateway.onReceive(receive), [receive]);

  const canNavigate = Boolean(routeName);
  useEffect(
    () => (canNavigate ? tray.onTap(open) : undefined),
    [canNavigate, open],
  );
}
