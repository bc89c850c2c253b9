import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { TonePlayer } from '../../ports/tone-player';

/** Addresses the copy that plugins/with-tones.ts bundles for notifications. */
function getToneUri(toneId: string): string {
  // On Android, expo-audio resolves a URI without a scheme as the name of a raw resource.
  return Platform.OS === 'android' ? toneId : new File(Paths.bundle, `${toneId}.wav`).uri;
}

async function configureAudioSession(): Promise<void> {
  // Android plays in silent mode by default, and there the call would also reroute a phone call.
  if (Platform.OS === 'ios') {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  }
}

export function createExpoTonePlayer(): TonePlayer {
  let abortController = new AbortController();

  return {
    async playTone(toneId) {
      abortController.abort();
      abortController = new AbortController();
      const { signal } = abortController;
      await configureAudioSession();
      if (signal.aborted) {
        return;
      }
      const player = createAudioPlayer({ uri: getToneUri(toneId) });
      try {
        await new Promise<void>((resolve, reject) => {
          signal.addEventListener('abort', () => resolve());
          player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
            if (error) {
              reject(new Error(`Playback of toneId ${toneId} failed: ${error}`));
            } else if (didJustFinish) {
              resolve();
            }
          });
          player.play();
        });
      } finally {
        player.pause();
        player.release();
      }
    },
    stopTone: () => abortController.abort(),
  };
}
