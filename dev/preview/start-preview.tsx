import { router } from 'expo-router';
import { createRoot } from 'react-dom/client';
import { Dimensions } from 'react-native';

import { createServices, type Services } from '../../src/bootstrap/create-services';
import { registerRootComponents } from '../../src/bootstrap/register-app';
import { createFakePorts, type FakePorts } from '../fakes/create-fake-ports';
import { createFakeViewPorts } from '../fakes/create-fake-view-ports';
import { loadSampleData } from '../sample-data/load-sample-data';
import { connectBrowserAudio } from './browser-audio';
import { createPreviewWrapper } from './create-preview-wrapper';
import { loadFonts } from './load-fonts';
import { localStorageKeyValueStore } from './local-storage-key-value-store';
import { findControlsElement } from './phone-frame';
import { PreviewControls } from './preview-controls';
import { parsePreviewOptions } from './preview-options';

const CLOCK_TICK_MS = 1000;

declare global {
  interface Window {
    /** Lets browser tests and the console put the fakes into any state. */
    preview: { ports: FakePorts; services: Services; router: typeof router };
  }
}

export async function startPreview(): Promise<void> {
  const { scenario, language, theme, platform, nowMs, fontScale } = parsePreviewOptions(
    location.search,
  );
  await loadFonts();
  // A multiline input grows with its text on a phone.
  document.head.insertAdjacentHTML('beforeend', '<style>textarea{field-sizing:content}</style>');
  // react-native-web always reports 1. This changes layout decisions only, not the size of text.
  Object.assign(Dimensions.get('window'), { fontScale });

  const ports = createFakePorts({
    platform,
    nowMs: nowMs ?? Date.now(),
    timeZone: nowMs === undefined ? Intl.DateTimeFormat().resolvedOptions().timeZone : 'Asia/Qatar',
    languageCodes: navigator.languages.map((tag) => tag.slice(0, 2)),
  });
  // Without a scenario, the data persists across reloads, as it does across restarts on a phone.
  const keyValueStore = scenario === undefined ? localStorageKeyValueStore : ports.keyValueStore;
  const appPorts = { ...ports, ...createFakeViewPorts(ports), keyValueStore };
  const services = createServices(appPorts);

  services.preferences.updatePreferences({
    ...(language && { language }),
    ...(theme && { theme }),
  });
  if (scenario === 'sample' || scenario === 'large') {
    await loadSampleData({ ports, services, size: scenario });
  }
  if (nowMs === undefined) {
    let lastTickMs = Date.now();
    setInterval(() => {
      ports.clock.advanceTime(Date.now() - lastTickMs);
      lastTickMs = Date.now();
    }, CLOCK_TICK_MS);
  }

  connectBrowserAudio(ports.tonePlayer);
  registerRootComponents(appPorts, services, createPreviewWrapper(ports));
  window.preview = { ports, services, router };
  const controlsElement = findControlsElement();
  if (controlsElement !== null) {
    createRoot(controlsElement).render(<PreviewControls ports={ports} />);
  }
}
