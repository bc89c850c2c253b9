import type { InstalledApp } from '../../../lib/packages/installed-app.ts';

/** Names from `android.Manifest.permission`. Holding any one of them counts as holding the group. */
const PERMISSIONS_BY_GROUP = {
  camera: ['CAMERA'],
  microphone: ['RECORD_AUDIO'],
  location: ['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION'],
  contacts: ['READ_CONTACTS', 'WRITE_CONTACTS', 'GET_ACCOUNTS'],
  photos: [
    'READ_MEDIA_IMAGES',
    'READ_MEDIA_VIDEO',
    'READ_MEDIA_VISUAL_USER_SELECTED',
    'READ_EXTERNAL_STORAGE',
  ],
  sms: ['READ_SMS', 'SEND_SMS', 'RECEIVE_SMS', 'RECEIVE_MMS', 'RECEIVE_WAP_PUSH'],
  phone: [
    'READ_PHONE_STATE',
    'READ_PHONE_NUMBERS',
    'CALL_PHONE',
    'ANSWER_PHONE_CALLS',
    'USE_SIP',
    'READ_CALL_LOG',
    'WRITE_CALL_LOG',
    'PROCESS_OUTGOING_CALLS',
  ],
  calendar: ['READ_CALENDAR', 'WRITE_CALENDAR'],
  activity: ['ACTIVITY_RECOGNITION'],
};

export type PermissionGroup = keyof typeof PERMISSIONS_BY_GROUP;
export const PERMISSION_GROUPS = Object.keys(PERMISSIONS_BY_GROUP) as PermissionGroup[];

const PERMISSION_PREFIX = 'android.permission.';
const GROUP_BY_PERMISSION = new Map(
  PERMISSION_GROUPS.flatMap((group) =>
    PERMISSIONS_BY_GROUP[group].map((name) => [PERMISSION_PREFIX + name, group] as const),
  ),
);

/** Returns each group once, in the order of `PERMISSION_GROUPS`. */
export function listHeldGroups({ grantedPermissions }: InstalledApp): PermissionGroup[] {
  const heldGroups = new Set(grantedPermissions.map((name) => GROUP_BY_PERMISSION.get(name)));
  return PERMISSION_GROUPS.filter((group) => heldGroups.has(group));
}

export function groupAppsByPermission<App extends InstalledApp>(apps: readonly App[]) {
  const appsByGroup = Object.fromEntries(
    PERMISSION_GROUPS.map((group) => [group, [] as App[]]),
  ) as Record<PermissionGroup, App[]>;
  for (const app of apps) {
    for (const group of listHeldGroups(app)) {
      appsByGroup[group].push(app);
    }
  }
  return appsByGroup;
}

export type AccessScope = 'allTheTime' | 'approximate' | 'selectedPhotos';

/** Returns how the access of an app that holds `group` differs from the usual grant, if it does. */
export function getAccessScope(app: InstalledApp, group: PermissionGroup): AccessScope | null {
  const isGranted = (name: string) => app.grantedPermissions.includes(PERMISSION_PREFIX + name);
  if (group === 'location' && isGranted('ACCESS_BACKGROUND_LOCATION')) {
    return 'allTheTime';
  }
  if (group === 'location' && !isGranted('ACCESS_FINE_LOCATION')) {
    return 'approximate';
  }
  const hasAllMedia = ['READ_MEDIA_IMAGES', 'READ_MEDIA_VIDEO', 'READ_EXTERNAL_STORAGE'].some(
    isGranted,
  );
  return group === 'photos' && !hasAllMedia ? 'selectedPhotos' : null;
}
