import { Camera } from 'expo-camera';
import { Share } from 'react-native';

import wifiConnectorModule from '../../../modules/wifi-connector';
import type { WifiNetwork } from '../../lib/codes';
import type { CodePorts } from '../../ports/code-ports';
import { createExpoPermissionManager } from '../core/expo-permission-manager';

type SharedCodePorts = Pick<CodePorts, 'cameraPermission' | 'textSharer' | 'wifiConnector'>;

/** The code ports that are the same on both platforms. */
export function createSharedCodePorts(options: {
  joinableSecurityTypes: WifiNetwork['security'][];
}): SharedCodePorts {
  return {
    cameraPermission: createExpoPermissionManager({
      getPermission: Camera.getCameraPermissionsAsync,
      requestPermission: Camera.requestCameraPermissionsAsync,
    }),
    textSharer: { shareText: async (text) => void (await Share.share({ message: text })) },
    wifiConnector: {
      canJoinNetwork: ({ security }) => options.joinableSecurityTypes.includes(security),
      async joinNetwork({ ssid, password, security, isHidden }) {
        const isAdded = await wifiConnectorModule.joinNetwork(ssid, password, security, isHidden);
        return isAdded ? 'added' : 'cancelled';
      },
    },
  };
}
