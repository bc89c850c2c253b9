import type { ContactEditor } from './contact-editor';
import type { ImageScanner } from './image-scanner';
import type { LinkOpener } from './link-opener';
import type { PermissionManager } from './permission-manager';
import type { PhotoLibrary } from './photo-library';
import type { TextSharer } from './text-sharer';
import type { WifiConnector } from './wifi-connector';

export interface CodePorts {
  cameraPermission: PermissionManager;
  contactEditor: ContactEditor;
  imageScanner: ImageScanner;
  linkOpener: LinkOpener;
  photoLibrary: PhotoLibrary;
  /** Permission to add to the photo library, without reading it. */
  photoSavePermission: PermissionManager;
  textSharer: TextSharer;
  wifiConnector: WifiConnector;
}
