import { Asset } from 'expo-asset';

import type { FakeTonePlayer } from '../fakes/fake-tone-player';

const toneContext = require.context('../../assets/tones', false, /\.wav$/);

/** Makes the tones that `tonePlayer` plays audible in the browser. */
export function connectBrowserAudio(tonePlayer: FakeTonePlayer): void {
  const audio = new Audio();
  audio.addEventListener('ended', tonePlayer.stopTone);
  audio.addEventListener('error', tonePlayer.failPlayback);
  tonePlayer.subscribe(() => {
    const toneId = tonePlayer.getPlayingToneId();
    audio.autoplay = toneId !== null;
    if (toneId === null) {
      audio.pause();
    } else {
      audio.src = Asset.fromModule(toneContext<string>(`./${toneId}.wav`)).uri;
    }
  });
}
