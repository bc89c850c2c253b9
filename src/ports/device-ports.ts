export interface DevicePorts {
  /**
   * True when the build declares the permissions that Google Play restricts, which the file
   * manager, storage cleaner, APK extractor and app permissions need. False on iOS.
   */
  hasRestrictedTools: boolean;
}
