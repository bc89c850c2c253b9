import { buildPermissions } from '../fakes/build-installed-app';
import type { AppDefinition } from '../fakes/fake-package-manager';
import { drawAppIcon } from './draw-app-icon';

const NAME_PREFIXES = ['Desert', 'Pearl', 'Falcon', 'Souq', 'إجازة', 'مكتبة', 'Oasis', 'رحلات'];
const NAME_SUFFIXES = ['Notes', 'Wallet', 'Radio', 'الأسرة', 'Weather', 'Planner', 'اليوم'];
const COLORS = ['#54BF95', '#8EA3F1', '#F38652', '#B994E3', '#D29E39'];
const RUNTIME_PERMISSIONS = buildPermissions(
  'CAMERA',
  'RECORD_AUDIO',
  'ACCESS_FINE_LOCATION',
  'READ_CONTACTS',
);
const NORMAL_PERMISSION_COUNT = 20;

/** Returns `appCount` distinct apps, of which two thirds are system apps. */
export function generateApps(appCount: number): AppDefinition[] {
  const normalPermissions = Array.from(
    { length: NORMAL_PERMISSION_COUNT },
    (_, index) => `com.example.permission.FEATURE_${index}`,
  );
  const iconUris = COLORS.map((color) => drawAppIcon('box', color));
  return Array.from({ length: appCount }, (_, index) => ({
    packageName: `com.example.generated.app${index}`,
    name: `${NAME_PREFIXES[index % 8]} ${NAME_SUFFIXES[index % 7]} ${index + 1}`,
    versionName: `${1 + (index % 12)}.${index % 10}`,
    isSystem: index % 3 !== 0,
    updatedAtMs: Date.parse('2027-01-01T09:00Z') - ((index * 37) % 400) * 86_400_000,
    apkSizes: { 'base.apk': 200_000 + ((index * 7919) % 900) * 100_000 },
    grantedPermissions: [
      ...normalPermissions,
      ...RUNTIME_PERMISSIONS.filter((_name, offset) => index % (5 + offset) === 0),
    ],
    iconUri: iconUris[index % iconUris.length],
  }));
}
