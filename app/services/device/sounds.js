import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

let players;
let playing;

export function loadSounds(files) {
  if (players) return;
  setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  }).catch(() => {});
  players = new Map(
    Object.entries(files).map(([name, file]) => [
      name,
      // Waking the audio session for each sound would delay it.
      createAudioPlayer(file, { keepAudioSessionActive: true }),
    ]),
  );
}

export async function playSound(name) {
  playing?.pause();
  const player = players.get(name);
  playing = player;
  await player.seekTo(0);
  if (playing === player) player.play();
}
