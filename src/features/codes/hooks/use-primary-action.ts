import ExternalLink from 'lucide-react-native/icons/external-link';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useTranslation } from 'react-i18next';

import type { IconComponent } from '../../../ui';
import { KIND_ICONS } from '../components/kind-icons';
import { getOpenableUri } from '../domain/describe-payload';
import type { Payload } from '../domain/payload';
import type { Notice } from './notice';
import { useCodesService } from './use-codes-service';

interface PrimaryAction {
  label: string;
  icon: IconComponent;
  onPress: () => Promise<void>;
}

/** Returns the main action for `payload`, or null when it has none. */
export function usePrimaryAction(
  payload: Payload,
  showNotice: (notice: Notice | null) => void,
): PrimaryAction | null {
  const { t } = useTranslation('codes');
  const { contactEditor, linkOpener, wifiConnector } = useCodesService();

  switch (payload.kind) {
    case 'product':
    case 'text':
      return null;
    case 'wifi': {
      const { kind: _kind, ...network } = payload;
      const onPress = () =>
        wifiConnector.joinNetwork(network).then(
          (outcome) => showNotice(outcome === 'added' ? 'wifiAdded' : null),
          () => showNotice('wifiFailed'),
        );
      const action = { label: t('result.joinWifi'), icon: KIND_ICONS.wifi, onPress };
      return wifiConnector.canJoinNetwork(network) ? action : null;
    }
    case 'contact':
      return {
        label: t('result.addContact'),
        icon: UserRoundPlus,
        onPress: () => contactEditor.presentNewContact(payload).catch(() => showNotice('noApp')),
      };
    default: {
      const uri = getOpenableUri(payload);
      if (uri === null) {
        return null;
      }
      return {
        label: t(`result.open.${payload.kind}`),
        icon: payload.kind === 'url' ? ExternalLink : KIND_ICONS[payload.kind],
        onPress: () => linkOpener.openUri(uri).catch(() => showNotice('noApp')),
      };
    }
  }
}
