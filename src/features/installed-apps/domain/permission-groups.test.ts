import { buildInstalledApp, buildPermissions } from '../../../../dev/fakes/build-installed-app';
import { getAccessScope, groupAppsByPermission, listHeldGroups } from './permission-groups';

const buildHolder = (...names: string[]) =>
  buildInstalledApp({ grantedPermissions: buildPermissions(...names) });

describe('listHeldGroups', () => {
  it.each([
    ['CAMERA', 'camera'],
    ['RECORD_AUDIO', 'microphone'],
    ['ACCESS_COARSE_LOCATION', 'location'],
    ['WRITE_CONTACTS', 'contacts'],
    ['READ_MEDIA_IMAGES', 'photos'],
    ['READ_EXTERNAL_STORAGE', 'photos'],
    ['RECEIVE_SMS', 'sms'],
    ['READ_CALL_LOG', 'phone'],
    ['READ_CALENDAR', 'calendar'],
    ['ACTIVITY_RECOGNITION', 'activity'],
  ])('assigns %s to %s', (name, expectedGroup) => {
    expect(listHeldGroups(buildHolder(name))).toEqual([expectedGroup]);
  });

  it.each([
    'android.permission.INTERNET',
    'android.permission.FOREGROUND_SERVICE_CAMERA',
    'com.example.permission.CAMERA',
  ])('ignores %s', (permission) => {
    expect(listHeldGroups(buildInstalledApp({ grantedPermissions: [permission] }))).toEqual([]);
  });
});

describe('groupAppsByPermission', () => {
  it('lists an app once when it holds several permissions of a group', () => {
    const app = buildHolder('READ_SMS', 'SEND_SMS');

    expect(groupAppsByPermission([app]).sms).toEqual([app]);
  });
});

describe('getAccessScope', () => {
  it.each([
    ['location', ['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION'], null],
    ['location', ['ACCESS_COARSE_LOCATION'], 'approximate'],
    ['location', ['ACCESS_FINE_LOCATION', 'ACCESS_BACKGROUND_LOCATION'], 'allTheTime'],
    ['photos', ['READ_MEDIA_VISUAL_USER_SELECTED'], 'selectedPhotos'],
    ['photos', ['READ_MEDIA_VISUAL_USER_SELECTED', 'READ_MEDIA_IMAGES'], null],
    ['camera', ['CAMERA', 'ACCESS_BACKGROUND_LOCATION'], null],
  ] as const)('describes %s access with %j as %j', (group, names, expectedScope) => {
    expect(getAccessScope(buildHolder(...names), group)).toBe(expectedScope);
  });
});
