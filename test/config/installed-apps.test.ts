import { introspectConfig } from './introspect-config';

const RESTRICTED_PERMISSIONS = [
  'android.permission.MANAGE_EXTERNAL_STORAGE',
  'android.permission.QUERY_ALL_PACKAGES',
];

describe('default build', () => {
  const config = introspectConfig({ EXPO_PUBLIC_STORE_BUILD: undefined });

  it.each(RESTRICTED_PERMISSIONS)('requests %s', (permission) => {
    expect(config.permissions).toContain(permission);
    expect(config.blockedPermissions).not.toContain(permission);
  });
});

describe('store build', () => {
  const config = introspectConfig({ EXPO_PUBLIC_STORE_BUILD: '1' });

  it.each(RESTRICTED_PERMISSIONS)('blocks %s', (permission) => {
    expect(config.permissions).not.toContain(permission);
    expect(config.blockedPermissions).toContain(permission);
  });
});
