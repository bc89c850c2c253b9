import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withGradleProperties,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const CAMERA_USAGE = 'The camera scans QR codes and barcodes. Nothing is recorded or uploaded.';
const SAVE_PHOTOS_USAGE = 'The QR codes that you save are added to your photos.';

// The app never requests these two, but App Store Connect rejects a binary that links their APIs
// without a usage description (ITMS-90683).
const READ_PHOTOS_USAGE = 'Only the photo that you choose is read, to scan the code in it.';
const CONTACTS_USAGE = 'A contact that you scan can be added to your contacts. None is read.';

/** The system photo picker, the system contact form and saving a new image need none of these. */
const UNUSED_PERMISSIONS = [
  'android.permission.READ_CONTACTS',
  'android.permission.WRITE_CONTACTS',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
];

/** Without its backend, the transport library that ML Kit reports metrics to cannot upload. */
const withoutMlKitTelemetry: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const serviceName =
      'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';
    const backendName = 'backend:com.google.android.datatransport.cct.CctBackendFactory';
    const service = {
      $: { 'android:name': serviceName, 'android:exported': 'false' as const },
      'meta-data': [{ $: { 'android:name': backendName, 'tools:node': 'remove' } }],
    };
    const otherServices = (application.service ?? []).filter(
      ({ $ }) => $['android:name'] !== serviceName,
    );
    application.service = [...otherServices, service];
    return manifestConfig;
  });

const withoutDocumentScanner: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'expo.camera.document-scanner-enabled',
      'false',
    );
    return gradleConfig;
  });

const withHotspotEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    entitlementsConfig.modResults['com.apple.developer.networking.HotspotConfiguration'] = true;
    return entitlementsConfig;
  });

const withCodes: ConfigPlugin = (config) =>
  withPlugins(config, [
    [
      'expo-camera',
      { cameraPermission: CAMERA_USAGE, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_USAGE,
        microphonePermission: false,
        photosPermission: READ_PHOTOS_USAGE,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: READ_PHOTOS_USAGE,
        savePhotosPermission: SAVE_PHOTOS_USAGE,
        granularPermissions: [],
      },
    ],
    ['expo-contacts', { contactsPermission: CONTACTS_USAGE }],
    [AndroidConfig.Permissions.withBlockedPermissions, UNUSED_PERMISSIONS],
    withoutMlKitTelemetry,
    withoutDocumentScanner,
    withHotspotEntitlement,
  ]);

export default withCodes;
