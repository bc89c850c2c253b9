import { buildPermissions } from '../fakes/build-installed-app';
import { drawAppIcon, type GlyphName } from './draw-app-icon';
import { generateApps } from './generate-apps';
import { selectText, type SampleContext } from './sample-context';

const LARGE_APP_COUNT = 1000;

interface SampleApp {
  id: string;
  name: { en: string; ar: string };
  versionName: string;
  sizeMegabytes: number;
  icon: [GlyphName, string];
  /** Space-separated names without the `android.permission.` prefix. */
  permissions: string;
  hasSplits?: boolean;
  isSystem?: boolean;
}

const SAMPLE_APPS: SampleApp[] = [
  {
    id: 'mawaqit',
    name: { en: 'Prayer Times', ar: 'مواقيت' },
    versionName: '4.2',
    sizeMegabytes: 38,
    icon: ['sun', '#54BF95'],
    permissions: 'ACCESS_COARSE_LOCATION',
  },
  {
    id: 'mybank',
    name: { en: 'My Bank', ar: 'بنكي' },
    versionName: '8.0.3',
    sizeMegabytes: 112,
    icon: ['bank', '#8EA3F1'],
    permissions: 'CAMERA ACCESS_FINE_LOCATION READ_CONTACTS RECEIVE_SMS READ_PHONE_STATE',
    hasSplits: true,
  },
  {
    id: 'delivery',
    name: { en: 'Delivery', ar: 'توصيل' },
    versionName: '12.6',
    sizeMegabytes: 86,
    icon: ['box', '#F38652'],
    permissions: 'CAMERA ACCESS_FINE_LOCATION READ_MEDIA_VISUAL_USER_SELECTED CALL_PHONE',
    hasSplits: true,
  },
  {
    id: 'maps',
    name: { en: 'Maps', ar: 'خرائط' },
    versionName: '3.14',
    sizeMegabytes: 154,
    icon: ['map', '#72BC7D'],
    permissions: 'RECORD_AUDIO ACCESS_FINE_LOCATION ACCESS_BACKGROUND_LOCATION READ_CONTACTS',
  },
  {
    id: 'school',
    name: { en: 'My School', ar: 'مدرستي' },
    versionName: '2.9',
    sizeMegabytes: 47,
    icon: ['book', '#B994E3'],
    permissions: 'CAMERA RECORD_AUDIO READ_MEDIA_IMAGES READ_CALENDAR',
  },
  {
    id: 'notes',
    name: { en: 'Notes', ar: 'ملاحظات' },
    versionName: '1.8.2',
    sizeMegabytes: 12,
    icon: ['note', '#D29E39'],
    permissions: 'CAMERA RECORD_AUDIO READ_MEDIA_IMAGES',
  },
  {
    id: 'system.camera',
    name: { en: 'Camera', ar: 'الكاميرا' },
    versionName: '9.4.103',
    sizeMegabytes: 64,
    icon: ['camera', '#8DADC1'],
    permissions: 'CAMERA RECORD_AUDIO ACCESS_FINE_LOCATION READ_MEDIA_IMAGES',
    isSystem: true,
  },
  {
    id: 'system.messages',
    name: { en: 'Messages', ar: 'الرسائل' },
    versionName: '2026.12.04_rc02.phone_dynamic',
    sizeMegabytes: 41,
    icon: ['bubble', '#4FB0F6'],
    permissions: 'READ_SMS SEND_SMS READ_CONTACTS READ_PHONE_STATE',
    isSystem: true,
  },
  {
    id: 'system.settings',
    name: { en: 'Settings', ar: 'الإعدادات' },
    versionName: '16',
    sizeMegabytes: 58,
    icon: ['sliders', '#B9ABA5'],
    permissions: 'ACCESS_FINE_LOCATION READ_PHONE_STATE',
    isSystem: true,
  },
  {
    id: 'system.diagnostics.connectivity.reporting',
    name: {
      en: 'Connectivity Diagnostics and Carrier Configuration Service',
      ar: 'خدمة تشخيص الاتصال وضبط إعدادات مشغّل شبكة الجوّال',
    },
    versionName: '16',
    sizeMegabytes: 0.42,
    icon: ['pulse', '#D28EBE'],
    permissions: 'READ_PHONE_STATE',
    isSystem: true,
  },
];

function getApkSizes({ sizeMegabytes, hasSplits }: SampleApp): Record<string, number> {
  const sizeBytes = sizeMegabytes * 1e6;
  if (!hasSplits) {
    return { 'base.apk': sizeBytes };
  }
  return {
    'base.apk': sizeBytes - 21e6,
    'split_config.arm64_v8a.apk': 20e6,
    'split_config.ar.apk': 1e6,
  };
}

export function loadSampleApps(context: SampleContext): void {
  const { packageManager } = context.ports;
  if (packageManager === null) {
    return;
  }
  for (const app of SAMPLE_APPS) {
    packageManager.installApp({
      packageName: `com.example.${app.id}`,
      name: selectText(context, app.name),
      versionName: app.versionName,
      versionCode: Number(app.versionName.replace(/\D/g, '').slice(0, 8)),
      isSystem: app.isSystem ?? false,
      apkSizes: getApkSizes(app),
      iconUri: drawAppIcon(...app.icon),
      grantedPermissions: buildPermissions(...app.permissions.split(' ')),
    });
  }
  if (context.size === 'large') {
    generateApps(LARGE_APP_COUNT - SAMPLE_APPS.length).forEach(packageManager.installApp);
  }
}
