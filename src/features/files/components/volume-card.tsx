import CardSim from 'lucide-react-native/icons/card-sim';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StorageVolume } from '../../../ports/shared-storage';
import {
  Card,
  Column,
  Icon,
  IconTile,
  ProgressBar,
  Row,
  SPACING,
  Text,
  Touchable,
  useFormatter,
} from '../../../ui';
import { useGetDirectoryLabel } from '../hooks/use-directory';

export function VolumeCard({ volume, onPress }: { volume: StorageVolume; onPress: () => void }) {
  const { t } = useTranslation('files');
  const { formatByteSize } = useFormatter();
  const label = useGetDirectoryLabel()(volume.path, volume);
  const { freeBytes, totalBytes } = volume;
  const freeSpace = t('freeSpace', {
    free: formatByteSize(freeBytes),
    total: formatByteSize(totalBytes),
  });
  return (
    <Touchable onPress={onPress}>
      <Card>
        <Row gap={SPACING.md}>
          <IconTile icon={volume.isPrimary ? Smartphone : CardSim} tint="files" size={44} />
          <Column isFlexible>
            <Text variant="headline">{label}</Text>
            <Text variant="footnote" color="textSecondary">
              {freeSpace}
            </Text>
          </Column>
          <Icon icon={ChevronRight} size={18} color="borderStrong" isMirrored />
        </Row>
        <View aria-hidden>
          <ProgressBar
            label={freeSpace}
            tint="files"
            fraction={1 - freeBytes / Math.max(totalBytes, 1)}
          />
        </View>
      </Card>
    </Touchable>
  );
}
