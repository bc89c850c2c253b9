import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { StyleSheet } from 'react-native';

import type { StorageVolume } from '../../../ports/shared-storage';
import {
  Icon,
  Row,
  SPACING,
  TOUCH_TARGET_SIZE,
  Text,
  Touchable,
  useIsCompact,
  type IconComponent,
} from '../../../ui';
import { listAncestorPaths } from '../domain/locations';
import { useGetDirectoryLabel } from '../hooks/use-directory';

/** `icon` takes the place of the visible `label`. */
function Crumb({
  label,
  icon,
  onPress,
}: {
  label: string;
  icon?: IconComponent;
  onPress: () => void;
}) {
  return (
    <Touchable
      aria-label={label}
      feedback="dim"
      onPress={onPress}
      style={[styles.crumb, icon === undefined && styles.shrinking]}
    >
      {icon ? (
        <Icon icon={icon} size={18} />
      ) : (
        <Text variant="subhead" color="textSecondary" numberOfLines={1} style={styles.shrinking}>
          {label}
        </Text>
      )}
      <Icon icon={ChevronRight} size={14} isMirrored />
    </Touchable>
  );
}

interface BreadcrumbsProps {
  volume: StorageVolume;
  path: string;
  onOpen: (path: string) => void;
}

/** A deep path shows the volume as an icon, and an ellipsis that opens the last omitted ancestor. */
export function Breadcrumbs({ volume, path, onOpen }: BreadcrumbsProps) {
  const getLabel = useGetDirectoryLabel();
  const ancestorPaths = listAncestorPaths(volume.path, path).slice(0, -1);
  const isCompact = useIsCompact();
  const isDeep = ancestorPaths.length > 2;
  const visiblePaths = isDeep
    ? [volume.path, ...ancestorPaths.slice(isCompact ? -1 : -2)]
    : ancestorPaths;
  const icons = [isDeep || isCompact ? HardDrive : undefined, isDeep ? Ellipsis : undefined];
  return (
    <Row isFlexible gap={SPACING.xs} style={styles.row}>
      {visiblePaths.map((ancestorPath, index) => (
        <Crumb
          key={ancestorPath}
          label={getLabel(ancestorPath, volume)}
          icon={icons[index]}
          onPress={() => onOpen(ancestorPath)}
        />
      ))}
      <Text variant="subhead" weight="600" numberOfLines={1} style={styles.shrinking}>
        {getLabel(path, volume)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET_SIZE },
  crumb: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  shrinking: { flexShrink: 1 },
});
