import { introspectConfig } from './introspect-config';

const config = introspectConfig();

describe('the native configuration for codes', () => {
  it('asks for the camera on both platforms', () => {
    expect(config.permissions).toContain('android.permission.CAMERA');
    expect(config.infoPlist.NSCameraUsageDescription).toMatch(/scans QR codes/);
  });

  it('lets iOS add photos', () => {
    expect(config.infoPlist.NSPhotoLibraryAddUsageDescription).toMatch(/added to your photos/);
  });

  it('does not let iOS use the microphone', () => {
    expect(config.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  });

  it('asks Android for no microphone, contact or media permission', () => {
    expect(config.permissions.filter((name) => /AUDIO$|CONTACTS|_MEDIA_/.test(name))).toEqual([]);
  });

  it('removes the backend that uploads the metrics of ML Kit', () => {
    const metaData = config.application.service.flatMap((service) => service['meta-data'] ?? []);

    expect(metaData).toContainEqual({
      $: {
        'android:name': 'backend:com.google.android.datatransport.cct.CctBackendFactory',
        'tools:node': 'remove',
      },
    });
  });

  it('leaves the document scanner out of the Android build', () => {
    expect(config.gradleProperties['expo.camera.document-scanner-enabled']).toBe('false');
  });

  it('has the entitlement that joining Wi-Fi needs on iOS', () => {
    expect(config.entitlements['com.apple.developer.networking.HotspotConfiguration']).toBe(true);
  });
});
