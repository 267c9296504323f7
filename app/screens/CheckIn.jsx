import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StatusBar, View } from 'react-native';
import { isUuid } from '../../rules/fields';
import {
  Camera,
  Controls,
  DoorHeader,
  Interruption,
  Invitation,
  Notice,
  PANELS,
  TicketCard,
  Viewfinder,
} from '../components/CheckIn';
import { KeyboardScanner } from '../components/Scanner';
import { useStayAwake } from '../hooks/common/useStayAwake';
import { useCamera } from '../hooks/door/useCamera';
import { useCheckIn } from '../hooks/door/useCheckIn';
import { useDoor } from '../hooks/door/useDoor';
import { DoorClock } from '../hooks/door/useDoorWords';

const FILL = { flex: 1 };
// A scan closes these panels. The others hold work that it must not take away.
const TAKES_SCANS = ['recent', 'search'];

function OpenDoor({ door, status, eventId, stationId }) {
  const checkIn = useCheckIn(door, status, stationId);
  const { actions, setting, visit, panel, interruption, isFocused } = checkIn;
  const camera = useCamera();
  useStayAwake();
  const zone = status.event?.timezone;
  const clock = useMemo(() => ({ now: door.now, zone }), [door, zone]);
  const Panel = PANELS[panel?.name];
  return (
    <DoorClock.Provider value={clock}>
      <View className="flex-1 bg-night">
        {isFocused && <StatusBar barStyle="light-content" />}
        {isFocused && camera.isOn && (
          <Camera
            camera={camera.view}
            paused={checkIn.isPaused}
            isTicket={actions.isTicket}
            onCode={actions.scan}
          />
        )}
        <KeyboardScanner
          onCode={actions.scan}
          enabled={isFocused && (!panel || TAKES_SCANS.includes(panel.name))}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={FILL}
          {...(interruption && { 'aria-hidden': true, inert: true })}
        >
          <DoorHeader
            door={door}
            eventId={eventId}
            status={status}
            isBusy={Boolean(visit?.isBusy)}
            needsRoom={
              panel ? panel.name === 'walkUp' : visit?.card.items.length > 0
            }
            onStations={actions.openPanel}
          />
          <View className="w-full max-w-2xl flex-1 justify-end self-center">
            {panel && (
              <Panel {...{ door, status, setting, actions }} {...panel.props} />
            )}
            {!panel && visit && (
              <TicketCard
                {...{ visit, setting, actions }}
                waitingScans={checkIn.waitingScans}
                isFull={status.count.isFull}
                isEventCancelled={status.event?.status === 'cancelled'}
                // It changes all through a sync, and is on no listed card.
                syncedAt={visit.card.ticket ? null : status.syncedAt}
              />
            )}
            {!panel && !visit && (
              <>
                <Viewfinder camera={camera} status={status} setting={setting} />
                <Controls camera={camera} status={status} checkIn={checkIn} />
              </>
            )}
          </View>
        </KeyboardAvoidingView>
        {interruption && <Interruption {...interruption} />}
      </View>
    </DoorClock.Provider>
  );
}

function Door({ eventId, stationId }) {
  const { t } = useTranslation('door');
  const { door, status } = useDoor(eventId);
  if (!door) {
    return status.storeFailed ? (
      <Notice
        icon="warning-outline"
        title={t('store.closed')}
        hint={t('store.closedHint')}
      />
    ) : (
      <Notice />
    );
  }
  if (status.removed) {
    const kept = t('removed.waiting', { count: status.waiting });
    return (
      <Notice
        icon="lock-closed-outline"
        title={t('removed.title')}
        hint={`${t('removed.hint')} ${status.waiting > 0 ? kept : ''}`}
      />
    );
  }
  return <OpenDoor {...{ door, status, eventId, stationId }} />;
}

export default function CheckIn({ route }) {
  const { t } = useTranslation('door');
  const { eventId, stationId, invitation } = route.params;
  if (!isUuid(eventId)) {
    return (
      <Notice
        icon="link-outline"
        title={t('badAddress.title')}
        hint={t('badAddress.hint')}
      />
    );
  }
  if (invitation) return <Invitation invitationId={invitation} />;
  const id = eventId.toLowerCase();
  return <Door key={id} eventId={id} stationId={stationId} />;
}
