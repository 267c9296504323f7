import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { readTicketCode } from '../../../rules/ticketCode';
import { pickCodeFromPicture } from '../../services/device/pictureCode';
import { loadTransliteration } from '../../services/device/transliteration';
import { log } from '../../utils/log';
import { toastError } from '../../utils/toast';
import { isHeld } from '../../utils/visit/reducer';
import { modeAt } from '../../utils/visit/setting';
import { usePreference } from '../common/usePreference';
import { useInterruptions } from './useInterruptions';
import { useVisit } from './useVisit';

const PICK_STATION = { name: 'stations' };

/** While there is an `onBack`, Android's back button calls it and stays here. */
function useBackButton(onBack) {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack]);
}

/** Starts a phone that has picked no station at the one its organizer chose. */
function useGivenStation(door, { mustPickStation, stations }, stationId) {
  const isDue = mustPickStation && stations.some(({ id }) => id === stationId);
  useEffect(() => {
    if (isDue) door.setStation(stationId);
  }, [door, isDue, stationId]);
  return isDue;
}

function useTransliteration({ listComplete, online }) {
  useEffect(() => {
    if (!listComplete) return;
    // It is tried again when the network returns.
    loadTransliteration().catch(error => log.warn('No transliteration', error));
  }, [listComplete, online]);
}

function actionsOn(door, visits, setPanel) {
  const closePanel = () => setPanel(null);
  const isListed = text => Boolean(door.card(door.refOf(text)).ticket);
  const isTicket = text => Boolean(readTicketCode(text)) || isListed(text);
  function scan(text) {
    closePanel();
    visits.scan(text);
  }
  return {
    isListed,
    isTicket,
    scan,
    scanPicture: () =>
      pickCodeFromPicture(isTicket).then(
        text => text !== null && scan(text),
        toastError,
      ),
    open(ref, fields) {
      closePanel();
      visits.open(ref, fields);
    },
    dismiss: visits.dismiss,
    perform: visits.perform,
    /** `name` is search, recent, walkUp, qr or stations. */
    openPanel: (name, props) => setPanel({ name, props }),
    closePanel,
  };
}

/** What lies over an open door's camera, and the `actions` that change it. */
export function useCheckIn(door, status, givenStationId) {
  const isFocused = useIsFocused();
  const [mode, setMode] = usePreference('doorMode');
  const [opened, setPanel] = useState(null);
  const hasGivenStation = useGivenStation(door, status, givenStationId);
  const panel =
    status.mustPickStation && !hasGivenStation ? PICK_STATION : opened;
  const interruption = useInterruptions(door, status.unsettled);
  const isCovered = Boolean(panel || interruption);
  const [state, visits] = useVisit({
    door,
    mode,
    isBlocked: isCovered || status.mustPickStation,
  });
  const actions = useMemo(
    () => actionsOn(door, visits, setPanel),
    [door, visits],
  );
  useTransliteration(status);
  useBackButton(
    isFocused &&
      (interruption?.close ??
        (opened ? actions.closePanel : state.visit && actions.dismiss)),
  );

  const held = isHeld(state);
  return {
    actions,
    mode: modeAt(status, mode),
    setMode,
    setting: state.setting,
    visit: state.visit,
    waitingScans: held ? state.scans.length : 0,
    panel,
    interruption,
    isFocused,
    isPaused: held || isCovered,
  };
}
