import { act, render, screen } from '@testing-library/react-native';
import { Linking, Platform, Share } from 'react-native';

const mockNativeModules = {
  BarcodeDetector: { detectBarcodes: jest.fn() },
  ExpoCamera: { getCameraPermissionsAsync: jest.fn(), scanFromURLAsync: jest.fn() },
  ExpoContacts: {},
  ExpoContactsNext: {
    Contact: class {
      static presentCreateForm = jest.fn();
    },
  },
  ExpoImageManipulator: { manipulate: jest.fn() },
  ExpoIntentLauncher: { startActivity: jest.fn() },
  ExpoMediaLibrary: { MediaType: {}, SortBy: {} },
  ExpoMediaLibraryNext: {
    Asset: class {
      static create = jest.fn(async () => ({ id: 'asset' }));
    },
    requestPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
  },
  ExponentImagePicker: { launchImageLibraryAsync: jest.fn() },
  WifiConnector: { joinNetwork: jest.fn() },
};

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const requireNativeModule = (name) => mockNativeModules[name] ?? expo.requireNativeModule(name);
  return { ...expo, requireNativeModule };
});

const { File, Paths } = require('expo-file-system');
const { ExpoCameraView } = require('./expo-camera-view');

const isAndroid = Platform.OS === 'android';
const ports = isAndroid
  ? require('../android/create-android-code-ports').createAndroidCodePorts()
  : require('../ios/create-ios-code-ports').createIosCodePorts();

const WIFI_CONTENT = 'WIFI:T:WPA;S:home;P:secret12;;';
const NETWORK = { ssid: 'home', password: 'secret12', security: 'wpa', isHidden: true };

function createCacheFile(name: string, bytes: Uint8Array) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  return file;
}

async function pickFile(file) {
  const { launchImageLibraryAsync } = mockNativeModules.ExponentImagePicker;
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });
  return ports.photoLibrary.pickImage();
}

beforeEach(() => jest.clearAllMocks());

describe('the camera view', () => {
  async function renderNativeCamera(onDetectCode = jest.fn()) {
    await render(<ExpoCameraView isTorchOn onDetectCode={onDetectCode} onError={jest.fn()} />);
    return screen.container.queryAll(({ props }) => 'barcodeScannerSettings' in props)[0];
  }

  it('asks for all thirteen symbologies', async () => {
    const camera = await renderNativeCamera();

    expect(camera.props.barcodeScannerSettings.barcodeTypes).toHaveLength(13);
  });

  it.each([
    [{ type: 'qr', data: 'home secret12', raw: WIFI_CONTENT }, 'qr', WIFI_CONTENT],
    [{ type: 'ean13', data: '6291234567894' }, 'ean13', '6291234567894'],
    [{ type: 'ean13', data: '036000291452' }, 'upc_a', '036000291452'],
  ])('reports the detection %j as %s', async (nativeEvent, format, content) => {
    const onDetectCode = jest.fn();
    const camera = await renderNativeCamera(onDetectCode);

    await act(async () => camera.props.onBarcodeScanned({ nativeEvent }));

    expect(onDetectCode.mock.calls).toEqual([[{ format, content }]]);
  });
});

describe('the contact form', () => {
  const CONTACT = {
    name: 'مكتب',
    organization: 'Example',
    jobTitle: '',
    note: '',
    phones: [
      { value: '+97400000001', label: 'work' },
      { value: '+97400000002', label: 'fax' },
    ],
    emails: [],
    addresses: [],
    websites: [],
  };
  const { startActivity } = mockNativeModules.ExpoIntentLauncher;
  const { presentCreateForm } = mockNativeModules.ExpoContactsNext.Contact;

  if (isAndroid) {
    it('receives the name and the typed phone numbers as extras', async () => {
      await ports.contactEditor.presentNewContact(CONTACT);

      expect(startActivity).toHaveBeenCalledWith('android.intent.action.INSERT', {
        type: 'vnd.android.cursor.dir/contact',
        extra: expect.objectContaining({
          name: 'مكتب',
          company: 'Example',
          phone: '+97400000001',
          phone_type: 3,
          secondary_phone: '+97400000002',
          secondary_phone_type: 4,
        }),
      });
    });

    it('receives the entries that have no extra in the note', async () => {
      const toEntries = (...values) => values.map((value) => ({ value, label: null }));

      await ports.contactEditor.presentNewContact({
        ...CONTACT,
        phones: toEntries('1', '2', '3', '4'),
        websites: toEntries('https://example.com'),
        note: 'Gate 2',
      });

      expect(startActivity.mock.calls[0][1].extra.notes).toBe('https://example.com\n4\nGate 2');
    });
  } else {
    it('receives the name and the phone numbers with system labels', async () => {
      await ports.contactEditor.presentNewContact(CONTACT);

      expect(presentCreateForm.mock.calls[0][0]).toMatchObject({
        givenName: 'مكتب',
        phones: [
          { number: '+97400000001', label: 'work' },
          { number: '+97400000002', label: 'faxWork' },
        ],
      });
    });

    it('keeps the cancel button of the system', async () => {
      await ports.contactEditor.presentNewContact(CONTACT);

      expect(presentCreateForm.mock.calls[0][1]).toEqual({ showsCancelButton: false });
    });
  }
});

describe('the code ports', () => {
  it('reports a camera permission that cannot be asked for again as denied', async () => {
    const response = { granted: false, canAskAgain: false };
    mockNativeModules.ExpoCamera.getCameraPermissionsAsync.mockResolvedValue(response);

    expect(await ports.cameraPermission.getStatus()).toBe('denied');
  });

  it('reads a barcode from an image with the decoder of the platform', async () => {
    const data = '036000291452';
    mockNativeModules.ExpoCamera.scanFromURLAsync.mockResolvedValue([
      { type: 512, data, raw: data },
    ]);
    mockNativeModules.BarcodeDetector.detectBarcodes.mockResolvedValue([
      { type: 'ean13', data: `0${data}` },
    ]);

    const code = await ports.imageScanner.scanImage('file:///photo.jpg');

    expect(code).toEqual({ format: 'upc_a', content: '036000291452' });
  });

  it('returns no image when the picker is cancelled', async () => {
    const result = { canceled: true, assets: null };
    mockNativeModules.ExponentImagePicker.launchImageLibraryAsync.mockResolvedValue(result);

    expect(await ports.photoLibrary.pickImage()).toBeNull();
  });

  it('scales a picked image natively, and leaves no file behind', async () => {
    const pickedFile = createCacheFile('photo.jpg', Uint8Array.of(1));
    const scaledFile = createCacheFile('scaled.png', Uint8Array.of(2));
    const imageRef = { saveAsync: async () => ({ uri: scaledFile.uri }), release: jest.fn() };
    const { manipulate } = mockNativeModules.ExpoImageManipulator;
    manipulate.mockReturnValue({ renderAsync: async () => imageRef, release: jest.fn() });

    const image = await pickFile(pickedFile);
    const pngBytes = await image.readAsPng(1024);
    image.deleteCopy();

    expect(manipulate).toHaveBeenCalledWith(pickedFile.uri, { maxWidth: 1024, maxHeight: 1024 });
    expect([...pngBytes]).toEqual([2]);
    expect([pickedFile.exists, scaledFile.exists]).toEqual([false, false]);
  });

  it('saves an image by its file URI', async () => {
    await ports.photoLibrary.saveImage('/cache/qr codes/QR.png');

    const { create } = mockNativeModules.ExpoMediaLibraryNext.Asset;
    expect(create.mock.calls[0][0]).toBe('file:///cache/qr%20codes/QR.png');
  });

  it('asks iOS for add-only photo access, and Android for nothing', async () => {
    const status = await ports.photoSavePermission.requestPermission();

    const { requestPermissionsAsync } = mockNativeModules.ExpoMediaLibraryNext;
    expect(status).toBe('granted');
    expect(requestPermissionsAsync.mock.calls).toEqual(isAndroid ? [] : [[true]]);
  });

  it.each([
    [true, 'added'],
    [false, 'cancelled'],
  ])('reports the Wi-Fi dialog result %s as %s', async (isAdded, expectedOutcome) => {
    const { joinNetwork } = mockNativeModules.WifiConnector;
    joinNetwork.mockResolvedValue(isAdded);

    expect(await ports.wifiConnector.joinNetwork(NETWORK)).toBe(expectedOutcome);
    expect(joinNetwork).toHaveBeenCalledWith('home', 'secret12', 'wpa', true);
  });

  it('can join a WEP network only on iOS', () => {
    expect(ports.wifiConnector.canJoinNetwork({ ...NETWORK, security: 'wep' })).toBe(!isAndroid);
  });

  it.each([
    ['https://example.com/?a=1', 'https://example.com/?a=1'],
    ['sms:0000?body=Hi', 'sms:0000&body=Hi'],
    ['geo:25.28,51.5?q=25.28,51.5(Souq%20Waqif)', 'maps://?ll=25.28,51.5&q=Souq%20Waqif'],
    ['geo:0,0?q=Souq%20Waqif', 'maps://?q=Souq%20Waqif'],
  ])('opens %s unchanged on Android, and as %s on iOS', async (uri, iosUri) => {
    await ports.linkOpener.openUri(uri);

    expect(Linking.openURL).toHaveBeenCalledWith(isAndroid ? uri : iosUri);
  });

  it('shares text through the system sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await ports.textSharer.shareText('Doha');

    expect(share).toHaveBeenCalledWith({ message: 'Doha' });
  });
});
