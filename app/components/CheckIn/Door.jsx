import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useCameraAccess } from '../../hooks/door/useCameraAccess';
import { useCheckIn } from '../../hooks/door/useCheckIn';
import { useStayAwake } from '../../hooks/common/useStayAwake';
import { KeyboardScanner } from '../Scanner';
import Controls from './Controls';
import DoorHeader from './DoorHeader';
import Interruption from './Interruption';
import Notice from './Notice';
import RecentPanel from './RecentPanel';
import SearchPanel from './SearchPanel';
import TicketCard from './TicketCard';
import Viewfinder, { Camera } from './Viewfinder';

/** Leaves out the figures that change all through a sync and are on no card. */
function forCard({ status: { role, event, syncedAt }, ...checkIn }) {
  const isListed = Boolean(checkIn.visit.card.ticket);
  return {
    ...checkIn,
    status: { role, event, ...(!isListed && { syncedAt }) },
  };
}

export default function Door({ eventId }) {
  const { t } = useTranslation('door');
  const checkIn = useCheckIn(eventId);
  const camera = useCameraAccess();
  const [torch, setTorch] = useState(false);
  useStayAwake();
  const { door, status, panel, visit, interruption, isFocused } = checkIn;

  if (!door) {
    return status?.storeFailed ? (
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

  const hasCamera = camera.state === 'granted';
  return (
    <View className="flex-1 bg-night">
      {isFocused && <StatusBar barStyle="light-content" />}
      {isFocused && hasCamera && (
        <Camera onCode={checkIn.scan} torch={torch} paused={checkIn.paused} />
      )}
      <KeyboardScanner
        onCode={checkIn.scan}
        enabled={isFocused && panel !== 'search'}
      />
      <DoorHeader door={door} status={status} eventId={eventId} />
      <View className="w-full max-w-2xl flex-1 justify-end self-center">
        {!panel && !visit && <Viewfinder access={camera} mode={checkIn.mode} />}
        {!panel && !visit && (
          <Controls
            mode={checkIn.mode}
            onMode={checkIn.setMode}
            torch={torch}
            onTorch={hasCamera ? setTorch : null}
            flagged={status.flagged}
            onPanel={checkIn.setPanel}
            onPicture={checkIn.scanPicture}
          />
        )}
        {!panel && visit && (
          <TicketCard eventId={eventId} checkIn={forCard(checkIn)} />
        )}
        {panel === 'search' && <SearchPanel checkIn={checkIn} />}
        {panel === 'recent' && (
          <RecentPanel key={status.counting} checkIn={checkIn} />
        )}
      </View>
      {interruption && <Interruption checkIn={checkIn} />}
    </View>
  );
}
