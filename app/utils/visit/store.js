import { runCommand } from './commands';
import { nextCommand, nextScan, noVisit, visitReducer } from './reducer';
import { soundOf } from './rules';
import { settingOf } from './setting';

/**
 * Runs the visit's reducer outside React, and all that follows from it: a scan
 * is shown, sounded and, in Express, acted on before anything is drawn.
 */
export function createVisitStore({ door, signal, mode: firstMode }) {
  let mode = firstMode;
  let state = noVisit(settingOf(door.status(), mode));
  let lastSound = null;
  let isSettling = false;
  const listeners = new Set();

  function sound() {
    const { visit, setting } = state;
    const name = visit && soundOf(visit, setting);
    const key = name && `${visit.id} ${name}`;
    if (key && key !== lastSound) signal(name);
    lastSound = key;
  }

  /* eslint-disable no-use-before-define -- an event may lead to the next */
  function dispatch(event) {
    const before = state;
    state = visitReducer(state, event);
    // The door may report a change from inside one of the steps below.
    if (isSettling || state === before) return;
    isSettling = true;
    try {
      while (runExpress() || showNextScan());
    } finally {
      isSettling = false;
    }
    sound();
    listeners.forEach(listener => listener());
  }

  function showNextScan() {
    const scan = nextScan(state);
    if (!scan) return false;
    const card = door.card(door.scan(scan.text));
    dispatch({ type: 'scanShown', card, now: door.now() });
    return true;
  }

  function runExpress() {
    const name = nextCommand(state, door.now());
    if (name) act(name, { isExpress: true });
    return Boolean(name);
  }
  /* eslint-enable no-use-before-define */

  function refresh() {
    const status = door.status();
    // A door that has closed has no station, and its screen is on the way out.
    if (!status.ready || status.removed) return;
    dispatch({
      type: 'doorChanged',
      card: state.visit && door.card(state.visit.ref),
      setting: settingOf(status, mode),
    });
  }

  async function act(name, { detail, isExpress = false }) {
    const { visit } = state;
    dispatch({ type: 'started', isExpress });
    const result = await runCommand(name, door, visit, detail);
    signal(result.sound);
    const card = door.card(visit.ref);
    dispatch({ type: 'answered', id: visit.id, card, outcome: result.outcome });
    refresh();
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      const stop = door.subscribe(refresh);
      refresh();
      return () => {
        listeners.delete(listener);
        stop();
      };
    },
    setMode(chosen) {
      mode = chosen;
      refresh();
    },
    /** While something covers the card, scans wait and Express does nothing. */
    setBlocked: isBlocked => dispatch({ type: 'blocked', isBlocked }),
    scan: text => dispatch({ type: 'scanned', text, ref: door.refOf(text) }),
    /** Shows a ticket that staff chose. `fields` are a Visit's. */
    open: (ref, fields) =>
      dispatch({
        type: 'opened',
        visit: { ref, card: door.card(ref), ...fields },
      }),
    dismiss: () => dispatch({ type: 'dismissed' }),
    /** Runs a command, unless the visit that staff saw has gone or is busy. */
    perform(visitId, name, detail) {
      const { visit } = state;
      if (visit?.id === visitId && !visit.isBusy) act(name, { detail });
    },
  };
}
