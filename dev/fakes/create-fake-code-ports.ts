import type { ContactCard, ScannedCode, WifiNetwork } from '../../src/lib/codes';
import type { CodePorts } from '../../src/ports/code-ports';
import { createFakeCamera } from './codes/fake-camera';
import { createFakePhotoLibrary } from './codes/fake-photo-library';
import type { FakeCorePorts } from './create-fake-core-ports';
import type { createFakeFilePorts } from './create-fake-file-ports';
import { createFakePermissionManager } from './fake-permission-manager';

export function createFakeCodePorts({
  platform,
  fileSystem,
}: FakeCorePorts & ReturnType<typeof createFakeFilePorts>) {
  const photoSavePermission = createFakePermissionManager(
    platform === 'android' ? 'granted' : 'undetermined',
  );
  const presentedContacts: ContactCard[] = [];
  const sharedTexts: string[] = [];
  const imageScanner = {
    /** Null leaves every image to the JavaScript decoder. */
    result: null as ScannedCode | null,
    scanImage: async (): Promise<ScannedCode | null> => imageScanner.result,
  };
  const linkOpener = {
    openedUris: [] as string[],
    hasHandler: true,
    async openUri(uri: string): Promise<void> {
      if (!linkOpener.hasHandler) {
        throw new Error('no app handles the URI');
      }
      linkOpener.openedUris.push(uri);
    },
  };
  const wifiConnector = {
    requestedNetworks: [] as WifiNetwork[],
    outcome: 'added' as 'added' | 'cancelled' | 'failed',
    canJoinNetwork: ({ security }: WifiNetwork) =>
      security !== 'enterprise' && (security !== 'wep' || platform === 'ios'),
    async joinNetwork(network: WifiNetwork): Promise<'added' | 'cancelled'> {
      wifiConnector.requestedNetworks.push(network);
      if (wifiConnector.outcome === 'failed') {
        throw new Error('the system refused the network');
      }
      return wifiConnector.outcome;
    },
  };
  const ports = {
    cameraPermission: createFakePermissionManager(),
    contactEditor: {
      presentedContacts,
      presentNewContact: async (contact: ContactCard) => void presentedContacts.push(contact),
    },
    imageScanner,
    linkOpener,
    photoLibrary: createFakePhotoLibrary(fileSystem, photoSavePermission),
    photoSavePermission,
    textSharer: { sharedTexts, shareText: async (text: string) => void sharedTexts.push(text) },
    wifiConnector,
  };
  return { ...(ports satisfies CodePorts), camera: createFakeCamera() };
}
