import cancelled from '../../assets/sounds/cancelled.wav';
import checkedIn from '../../assets/sounds/checked_in.wav';
import confirmed from '../../assets/sounds/confirmed.wav';
import left from '../../assets/sounds/left.wav';
import otherEvent from '../../assets/sounds/other_event.wav';
import refused from '../../assets/sounds/refused.wav';
import replaced from '../../assets/sounds/replaced.wav';
import unchecked from '../../assets/sounds/unchecked.wav';
import unknown from '../../assets/sounds/unknown.wav';
import valid from '../../assets/sounds/valid.wav';
import { loadSounds, playSound } from './sounds';
import { vibrate } from './vibration';

const SOUNDS = {
  valid,
  checked_in: checkedIn,
  cancelled,
  replaced,
  other_event: otherEvent,
  unknown,
  unchecked,
  confirmed,
  left,
  refused,
};

/** Loads the sounds, so that the first one is not late. */
export function prepareSignals() {
  loadSounds(SOUNDS);
}

/** Sounds and vibrates a verdict, `confirmed`, `left` or `refused`. */
export function signal(name) {
  prepareSignals();
  // The card says it too, so a phone that stays silent goes on scanning.
  playSound(name).catch(() => {});
  vibrate(name);
}
