import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { router } from 'expo-router';

import { SAMPLE_SCANS } from '../../dev/fakes/codes/sample-scans';
import {
  advanceTimers,
  createPlatformApp,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../render-app';

/** iOS isolates a title that starts in Arabic on an English screen. */
const ISOLATED_SSID = /^\u2068?مجلس;Guest\u2069?$/;
const ESCAPED_WIFI = String.raw`WIFI:T:WPA;S:Cafe\;Doha;P:a\:b\,c\\d1234;;`;

async function renderScan(content: string) {
  const app = createPlatformApp();
  app.ports.cameraPermission.status = 'granted';
  app.ports.camera.codeInView.setValue({ format: 'qr', content });
  await renderApp(app, '/codes/scan');
  await screen.findByText('QR code · Saved to history');
  return app;
}

async function renderRoute(route: string) {
  const app = createPlatformApp();
  await renderApp(app, route);
  return app;
}

async function renderHistory(language: 'en' | 'ar' = 'en') {
  const app = createPlatformApp({ languageCodes: [language] });
  const { history } = app.services.codes;
  history.setFavorite(history.addCreatedCode(SAMPLE_SCANS.wifi.content), true);
  const linkRecord = history.addScannedCode(SAMPLE_SCANS.link, 'camera');
  await renderApp(app, '/codes/history');
  return { history, linkRecord };
}

async function swipeRecord(recordId: string, translationX: number) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`swipe-${recordId}`), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX },
    ]),
  );
}

async function pickImage() {
  await pressButton('Pick image');
  await advanceTimers(100);
}

describe('QR round trip', () => {
  it('scans a saved Wi-Fi PNG to the same network name, with two records in history', async () => {
    await renderRoute('/codes/create');
    await pressControl('radio', 'Wi-Fi');
    await enterText('Network name', 'مجلس;Guest');
    await enterText('Password', 'abc;defgh');
    await pressButton('Save PNG');
    await screen.findByText('Saved to your photos');

    await act(async () => router.push('/codes/scan'));
    await pickImage();

    expect(await screen.findByText(ISOLATED_SSID)).toBeOnTheScreen();
    expect(screen.getByText('abc;defgh')).toBeOnTheScreen();
    await pressButton('Done');
    await act(async () => router.push('/codes/history'));
    expect(await screen.findByText(/^Wi-Fi from image/)).toBeOnTheScreen();
    expect(screen.getByText(/^Wi-Fi you created/)).toBeOnTheScreen();
    expect(screen.getAllByText(ISOLATED_SSID)).toHaveLength(2);
  });
});

describe('the scanner', () => {
  it('explains the camera permission before the system asks for it', async () => {
    const { ports } = await renderRoute('/codes/scan');
    await screen.findByText('Use the camera to scan');
    expect(ports.cameraPermission.dialogCount).toBe(0);

    await pressButton('Continue');

    expect(await screen.findByText('Point at a QR code or barcode')).toBeOnTheScreen();
  });

  it('offers the settings after the camera is refused', async () => {
    const { ports } = await renderRoute('/codes/scan');
    ports.cameraPermission.dialogResult = 'denied';

    await pressButton('Continue');
    await pressButton('Open settings');

    expect(ports.cameraPermission.openSettingsCount).toBe(1);
  });

  it('says that an image has no code', async () => {
    const { ports } = await renderRoute('/codes/scan');
    ports.photoLibrary.selectedName = 'noCode';

    await pickImage();

    expect(await screen.findByText('No code found')).toBeOnTheScreen();
  });

  it('turns the torch on', async () => {
    await renderScan('Doha');
    await pressButton('Done');

    await pressButton('Turn torch on');

    expect(screen.getByLabelText(/^Preview camera.*, lit$/)).toBeOnTheScreen();
  });

  it('makes one record of a code that stays in view', async () => {
    const { services } = await renderScan('Doha');

    await pressButton('Done');
    await advanceTimers(1500);

    expect(services.codes.history.listRecords()).toHaveLength(1);
  });

  it('shows the host of a link, and opens it only on request', async () => {
    const { ports } = await renderScan('https://example.com/menu');
    expect(screen.getByText('example.com')).toBeOnTheScreen();
    expect(ports.linkOpener.openedUris).toEqual([]);

    await pressButton('Open link');

    expect(ports.linkOpener.openedUris).toEqual(['https://example.com/menu']);
  });

  it('shows, copies and joins with the unescaped Wi-Fi password', async () => {
    const { ports } = await renderScan(ESCAPED_WIFI);
    const password = String.raw`a:b,c\d1234`;

    await pressButton('Copy password');
    await pressButton('Join Wi-Fi');

    expect(screen.getByText(password)).toBeOnTheScreen();
    expect(ports.clipboard.copiedTexts).toEqual([password]);
    expect(ports.wifiConnector.requestedNetworks).toMatchObject([{ ssid: 'Cafe;Doha', password }]);
  });

  it('offers the unchanged authenticator URI', async () => {
    const { ports } = await renderScan(SAMPLE_SCANS.authenticator.content);

    await pressButton('Add to authenticator');

    expect(ports.linkOpener.openedUris).toEqual([SAMPLE_SCANS.authenticator.content]);
  });

  it('hands a contact to the system form', async () => {
    const { ports } = await renderScan('MECARD:N:Test Office;TEL:+97400000000;;');

    await pressButton('Add contact');

    expect(ports.contactEditor.presentedContacts).toMatchObject([{ name: 'Test Office' }]);
  });

  it('adds the scanned code to the favorites', async () => {
    const { services } = await renderScan('Doha');

    await pressControl('checkbox', 'Favourite');

    expect(services.codes.history.listRecords()).toMatchObject([{ favorite: true }]);
  });

  it('copies a link', async () => {
    const { ports } = await renderScan('https://example.com/menu');

    await pressButton('Copy');

    expect(ports.clipboard.copiedTexts).toEqual(['https://example.com/menu']);
  });

  it('shares the readable text of a contact', async () => {
    const { ports } = await renderScan('MECARD:N:Test Office;TEL:+97400000000;;');

    await pressButton('Share');

    expect(ports.textSharer.sharedTexts).toEqual(['Test Office\n+97400000000']);
  });

  it.each([
    ['https://bank.example@evil.example', 'This link may be misleading'],
    ['http://example.com', 'This link isn’t encrypted'],
    ['WIFI:T:WPA2-EAP;S:office;P:secret12;;', 'Join this network in Wi-Fi settings'],
  ])('warns about %s', async (content, expectedTitle) => {
    await renderScan(content);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('says when the system refuses a network', async () => {
    const { ports } = await renderScan(ESCAPED_WIFI);
    ports.wifiConnector.outcome = 'failed';

    await pressButton('Join Wi-Fi');

    expect(await screen.findByText('Couldn’t add the network')).toBeOnTheScreen();
  });

  it('says that a damaged image cannot be opened', async () => {
    const { ports } = await renderRoute('/codes/scan');
    ports.photoLibrary.selectedName = 'damagedFile';

    await pickImage();

    expect(await screen.findByText('Couldn’t open that image')).toBeOnTheScreen();
  });

  it('restarts a camera that failed on Retry', async () => {
    const { ports } = await renderRoute('/codes/scan');
    ports.camera.isAvailable.setValue(false);
    await pressButton('Continue');
    await screen.findByText('The camera didn’t start');
    ports.camera.isAvailable.setValue(true);

    await pressButton('Retry');

    expect(screen.getByText('Point at a QR code or barcode')).toBeOnTheScreen();
  });

  it('shows the result when the history cannot be written', async () => {
    const { ports } = await renderRoute('/codes/scan');
    jest.spyOn(ports.keyValueStore, 'setString').mockImplementation(() => {
      throw new Error('the disk is full');
    });

    await pickImage();

    expect(await screen.findByText('QR code · Couldn’t save to history')).toBeOnTheScreen();
  });

  it('says when no app can open the code', async () => {
    const { ports } = await renderScan('tel:0000');
    ports.linkOpener.hasHandler = false;

    await pressButton('Call');

    expect(await screen.findByText('No app can open this')).toBeOnTheScreen();
  });
});

describe('the creator', () => {
  it('previews the code as soon as the form is valid', async () => {
    await renderRoute('/codes/create');

    await enterText('Link', 'example.com');

    expect(screen.getByRole('img', { name: 'QR code' })).toBeOnTheScreen();
  });

  it('saves the latest long text before its preview has updated', async () => {
    const { services } = await renderRoute('/codes/create');
    const text = 'مرحبا'.repeat(40);
    await pressControl('radio', 'Text');
    await enterText('Text', text);

    await pressButton('Save PNG');
    await screen.findByText('Saved to your photos');

    expect(services.codes.history.listRecords()).toMatchObject([{ content: text }]);
  });

  it('names the empty network name on Save PNG', async () => {
    await renderRoute('/codes/create');
    await pressControl('radio', 'Wi-Fi');

    await pressButton('Save PNG');

    expect(screen.getByText('Enter the network name.')).toBeOnTheScreen();
  });

  it('records a code once when it is both saved and shared', async () => {
    const { ports, services } = await renderRoute('/codes/create');
    await enterText('Link', 'example.com');
    await pressButton('Add to favourites');

    await pressButton('Save PNG');
    await screen.findByText('Saved to your photos');
    await pressButton('Share');
    await advanceTimers(0);

    expect(ports.fileSharer.shares).toHaveLength(1);
    expect(services.codes.history.listRecords()).toMatchObject([
      { content: 'https://example.com', source: 'create', favorite: true },
    ]);
  });

  it('records nothing when saving to photos is refused', async () => {
    const { ports, services } = await renderRoute('/codes/create');
    ports.photoSavePermission.status = 'denied';
    await enterText('Link', 'example.com');

    await pressButton('Save PNG');

    expect(await screen.findByText('Saving to photos is off')).toBeOnTheScreen();
    expect(services.codes.history.listRecords()).toEqual([]);
  });

  it('removes the failure banner when the keyboard opens', async () => {
    const { ports } = await renderRoute('/codes/create');
    ports.photoSavePermission.status = 'denied';
    await enterText('Link', 'example.com');
    await pressButton('Save PNG');
    await screen.findByText('Saving to photos is off');

    await act(async () => DeviceEventEmitter.emit('keyboardDidShow', {}));

    expect(screen.queryByText('Saving to photos is off')).not.toBeOnTheScreen();
  });

  it('explains an invalid field when it loses focus', async () => {
    await renderRoute('/codes/create');
    await enterText('Link', 'example,com');

    await fireEvent(screen.getByLabelText('Link'), 'blur');

    expect(screen.getByText(/^Enter a link like/)).toBeOnTheScreen();
  });

  it('says when the content exceeds the capacity of a QR code', async () => {
    await renderRoute('/codes/create');

    await enterText('Link', `https://example.com/${'a'.repeat(3000)}`);

    expect(await screen.findByText(/^This is too long for a QR code/)).toBeOnTheScreen();
  });
});

describe('the history', () => {
  it('shows only the favorites under Favourites', async () => {
    await renderHistory();

    await pressControl('radio', 'Favourites');

    expect(screen.getByText('Majlis-Guest')).toBeOnTheScreen();
    expect(screen.queryByText('example.com/souq-waqif/menu')).not.toBeOnTheScreen();
  });

  it('names a query that matches nothing', async () => {
    await renderHistory();

    await enterText('Search codes', 'Lusail');

    expect(screen.getByText(/^Nothing matches.*Lusail/)).toBeOnTheScreen();
  });

  it('narrows to the records that match a search', async () => {
    await renderHistory();

    await enterText('Search codes', 'souq');

    expect(screen.getByText('example.com/souq-waqif/menu')).toBeOnTheScreen();
    expect(screen.queryByText('Majlis-Guest')).not.toBeOnTheScreen();
  });

  it('reopens the result and the code of a record', async () => {
    await renderHistory();

    await pressButton(/^Majlis-Guest/);

    expect(screen.getByRole('button', { name: 'Join Wi-Fi' })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'QR code' })).toBeOnTheScreen();
  });

  it('saves the code of a record as a PNG', async () => {
    await renderHistory();
    await pressButton(/^Majlis-Guest/);

    await pressButton('Save PNG');

    expect(await screen.findByText('Saved to your photos')).toBeOnTheScreen();
  });

  it.each([
    ['en', -100, 'Delete'],
    ['ar', 100, 'حذف'],
  ])('deletes a record in %s after a swipe of %d points', async (language, translationX, label) => {
    const { history, linkRecord } = await renderHistory(language);

    await swipeRecord(linkRecord.id, translationX);
    await pressButton(label);

    expect(history.listRecords()).toMatchObject([{ kind: 'wifi' }]);
  });

  it('restores a record with Undo after a full swipe', async () => {
    const { linkRecord } = await renderHistory();
    await swipeRecord(linkRecord.id, -250);
    expect(screen.queryByText('example.com/souq-waqif/menu')).not.toBeOnTheScreen();

    await pressButton('Undo');

    expect(screen.getByText('example.com/souq-waqif/menu')).toBeOnTheScreen();
  });

  it('clears everything after a confirmation that names the count', async () => {
    await renderHistory();
    await pressButton('Clear all');
    expect(screen.getByText('Delete all 2 codes?')).toBeOnTheScreen();

    await pressButton('Delete all');

    expect(screen.getByText('No codes yet')).toBeOnTheScreen();
  });
});
