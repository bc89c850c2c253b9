import { SAMPLE_SCANS } from '../../dev/fakes/codes/sample-scans';
import type { ScannedCode } from '../../src/lib/codes';
import type { PermissionStatus } from '../../src/ports/permission-manager';
import type { Scene, SceneContext } from './scene';
import { pressButton } from './scene-actions';

const SCANNER = '/codes/scan';
const CREATOR = '/codes/create';
const HISTORY = '/codes/history';
const LONG_TEXT = 'Terms of the tenancy. شروط عقد الإيجار. '.repeat(60);

function selectOption({ page, selectText }: SceneContext, english: string, arabic: string) {
  return page.getByRole('radio', { name: selectText(english, arabic), exact: true }).click();
}

function fillField({ page, selectText }: SceneContext, label: [string, string], text: string) {
  return page.getByRole('textbox', { name: selectText(...label) }).fill(text);
}

function setCameraPermission({ page }: SceneContext, status: PermissionStatus) {
  return page.evaluate((value) => {
    window.preview.ports.cameraPermission.status = value;
    window.preview.ports.appLifecycle.enterForeground();
  }, status);
}

async function showCode(context: SceneContext, code: ScannedCode) {
  await setCameraPermission(context, 'granted');
  await context.page.evaluate(
    (value) => window.preview.ports.camera.codeInView.setValue(value),
    code,
  );
  await context.page.getByRole('dialog').waitFor();
}

function createResultScene(name: string, code: ScannedCode): Scene {
  return {
    name: `codes-result-${name}`,
    path: SCANNER,
    prepare: (context) => showCode(context, code),
  };
}

async function fillWifiForm(context: SceneContext) {
  await selectOption(context, 'Wi-Fi', 'واي فاي');
  await fillField(context, ['Password', 'كلمة المرور'], 'ahlan2027');
  await fillField(context, ['Network name', 'اسم الشبكة'], 'Majlis-Guest');
}

async function swipeRow({ page, selectText }: SceneContext, distance: number) {
  const box = await page.getByRole('button', { name: '6291234567894' }).boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + Number(selectText('-1', '1')) * distance, y, { steps: 8 });
  await page.mouse.up();
  await page.getByRole('button', { name: selectText('Delete', 'حذف'), exact: true }).waitFor();
}

export const scenes: Scene[] = [
  { name: 'codes-scanner-prompt', path: SCANNER },
  {
    name: 'codes-scanner',
    path: SCANNER,
    prepare: (context) => setCameraPermission(context, 'granted'),
  },
  {
    name: 'codes-scanner-denied-no-code',
    path: SCANNER,
    prepare: async (context) => {
      await setCameraPermission(context, 'denied');
      await context.page.evaluate(
        () => (window.preview.ports.photoLibrary.selectedName = 'noCode'),
      );
      await pressButton(context, 'Pick image', 'اختيار صورة');
      await context.page
        .getByText(context.selectText('No code found', 'لم يُعثر على رمز'))
        .waitFor();
    },
  },
  {
    name: 'codes-scanner-camera-failed-reading',
    path: SCANNER,
    prepare: async (context) => {
      await context.page.evaluate(() => {
        window.preview.ports.camera.isAvailable.setValue(false);
        window.preview.ports.imageScanner.scanImage = () => new Promise(() => undefined);
      });
      await setCameraPermission(context, 'granted');
      await context.page.getByRole('alert').waitFor();
      await pressButton(context, 'Pick image', 'اختيار صورة');
    },
  },
  createResultScene('link', SAMPLE_SCANS.link),
  createResultScene('deceptive-link', SAMPLE_SCANS.deceptiveLink),
  createResultScene('wifi', SAMPLE_SCANS.wifi),
  {
    name: 'codes-result-wifi-failed',
    path: SCANNER,
    prepare: async (context) => {
      await showCode(context, SAMPLE_SCANS.wifi);
      await context.page.evaluate(() => (window.preview.ports.wifiConnector.outcome = 'failed'));
      await pressButton(context, 'Join Wi-Fi', 'الاتصال بالشبكة');
    },
  },
  createResultScene('wifi-enterprise', {
    format: 'qr',
    content: 'WIFI:T:WPA2-EAP;S:Office;P:secret12;H:true;;',
  }),
  createResultScene('sms', { format: 'qr', content: 'SMSTO:+97400000001:موقف 12' }),
  createResultScene('contact', SAMPLE_SCANS.contact),
  {
    name: 'codes-result-email-from-image',
    path: SCANNER,
    prepare: async (context) => {
      await context.page.evaluate(() => (window.preview.ports.photoLibrary.selectedName = 'email'));
      await pressButton(context, 'Pick image', 'اختيار صورة');
      await context.page.getByText('bookings@example.com').waitFor();
    },
  },
  createResultScene('location', SAMPLE_SCANS.location),
  createResultScene('product', SAMPLE_SCANS.product),
  createResultScene('authenticator', SAMPLE_SCANS.authenticator),
  createResultScene('long-text', { format: 'qr', content: LONG_TEXT.slice(0, 600) }),
  { name: 'codes-creator-empty', path: CREATOR },
  { name: 'codes-creator-wifi', path: CREATOR, prepare: fillWifiForm },
  {
    name: 'codes-creator-invalid',
    path: CREATOR,
    prepare: async (context) => {
      await selectOption(context, 'Contact', 'جهة اتصال');
      await fillField(context, ['Phone number', 'رقم الهاتف'], '+974 55x');
      await pressButton(context, 'Save PNG', 'حفظ الصورة');
    },
  },
  {
    name: 'codes-creator-too-long',
    path: CREATOR,
    prepare: async (context) => {
      await selectOption(context, 'Text', 'نص');
      await fillField(context, ['Text', 'النص'], LONG_TEXT);
      await context.page.getByText(context.selectText('too long', 'أطول مما')).waitFor();
    },
  },
  {
    name: 'codes-creator-photos-denied',
    path: CREATOR,
    platform: 'ios',
    prepare: async (context) => {
      await context.page.evaluate(
        () => (window.preview.ports.photoSavePermission.status = 'denied'),
      );
      await selectOption(context, 'Location', 'موقع');
      await fillField(context, ['Latitude', 'خط العرض'], '24.8575, 51.5136');
      await pressButton(context, 'Save PNG', 'حفظ الصورة');
    },
  },
  { name: 'codes-history-swiped', path: HISTORY, prepare: (context) => swipeRow(context, 100) },
  { name: 'codes-history-empty', path: HISTORY, scenario: 'empty' },
  {
    name: 'codes-history-record',
    path: HISTORY,
    prepare: (context) => pressButton(context, 'Majlis-Guest', 'Majlis-Guest'),
  },
  {
    name: 'codes-history-clear',
    path: HISTORY,
    prepare: (context) => pressButton(context, 'Clear all', 'حذف الكل'),
  },
  {
    name: 'codes-history-no-favorites',
    path: HISTORY,
    scenario: 'empty',
    prepare: async (context) => {
      await context.page.evaluate(() =>
        window.preview.services.codes.history.addCreatedCode('Doha'),
      );
      await selectOption(context, 'Favourites', 'المفضلة');
    },
  },
  {
    name: 'codes-history-no-matches',
    path: HISTORY,
    prepare: ({ page, selectText }) =>
      page.getByRole('searchbox').fill(selectText('Lusail', 'لوسيل')),
  },
  {
    name: 'codes-history-large',
    path: HISTORY,
    scenario: 'large',
    prepare: ({ page }) => page.getByRole('searchbox').fill('99'),
  },
];
