import { Platform } from 'react-native';

import { installExpoModules } from '../../../test/native/install-native-modules';

let nativePlayers: NativeAudioPlayer[] = [];

class NativeAudioPlayer {
  state = 'created';
  emitStatus: (status: object) => void;
  source: object;
  constructor(source: object) {
    this.source = source;
    nativePlayers.push(this);
  }
  addListener(_eventName: 'playbackStatusUpdate', listener: (status: object) => void) {
    this.emitStatus = listener;
  }
  play() {
    this.state = 'playing';
  }
  pause() {
    this.state = 'paused';
  }
  release() {
    this.state = 'released';
  }
}

class NativePath {
  uri: string;
  constructor(uri: string) {
    this.uri = uri.startsWith('/') ? `file://${uri}` : uri;
  }
  validatePath() {}
}

const setAudioModeAsync = jest.fn();
installExpoModules({
  ExpoAudio: { AudioPlayer: NativeAudioPlayer, AudioRecorder: class {}, setAudioModeAsync },
  FileSystem: {
    bundleDirectory: '/containers/RemindersToolbox.app',
    FileSystemFile: NativePath,
    FileSystemDirectory: NativePath,
  },
});
jest.unmock('expo-file-system');
const { createExpoTonePlayer } = require('./expo-tone-player');

async function startTone(toneId: string, player = createExpoTonePlayer()) {
  const playback = player.playTone(toneId);
  await new Promise((resolve) => setTimeout(resolve));
  return { player, playback };
}

beforeEach(() => {
  nativePlayers = [];
  setAudioModeAsync.mockClear();
});

describe('createExpoTonePlayer', () => {
  it('plays the file that is bundled for notifications', async () => {
    await startTone('pearl');

    const uri = Platform.select({
      android: 'pearl',
      ios: 'file:///containers/RemindersToolbox.app/pearl.wav',
    });
    expect(nativePlayers).toMatchObject([{ source: { uri }, state: 'playing' }]);
  });

  it('overrides the silent switch on iOS and leaves audio routing alone on Android', async () => {
    await startTone('pearl');

    expect(setAudioModeAsync.mock.calls).toMatchObject(
      Platform.select({ android: [], ios: [[{ playsInSilentMode: true }]] }),
    );
  });

  it('releases the native player when the tone ends', async () => {
    const { playback } = await startTone('pearl');

    nativePlayers[0].emitStatus({ didJustFinish: true, error: null });
    await playback;

    expect(nativePlayers[0].state).toBe('released');
  });

  it('replaces the tone that is playing', async () => {
    const { player } = await startTone('pearl');

    await startTone('oud', player);

    expect(nativePlayers.map(({ state }) => state)).toEqual(['released', 'playing']);
  });

  it('plays nothing when it is stopped before the audio session is ready', async () => {
    const player = createExpoTonePlayer();
    const playback = player.playTone('pearl');

    player.stopTone();
    await playback;

    expect(nativePlayers).toEqual([]);
  });

  it('rejects when the native player reports an error', async () => {
    const { playback } = await startTone('pearl');

    nativePlayers[0].emitStatus({ didJustFinish: false, error: 'Source error' });

    await expect(playback).rejects.toThrow('Source error');
  });
});
