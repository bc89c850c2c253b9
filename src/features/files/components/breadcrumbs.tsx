import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { StyleSheet } from 'react-native';

import type { StorageVolume } from '../../../ports/shared-storage';
import {
  Icon,
  Row,
  SPACING,
  Text,
  TOUCH_TARGET_SIZE,
  Touchable,
  type IconComponent,
} from '../../../ui';
import { useIsCompact } from '../../../ui/theme/use-is-compact';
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

/** Beyond `maxLabelCount` ancestors, the volume is an icon and an ellipsis opens the last hidden one. */
function listCrumbs(
  ancestorPaths: string[],
  maxLabelCount: number,
): { path: string; icon?: IconComponent }[] {
  const crumbs = ancestorPaths.map((path) => ({ path }));
  if (crumbs.length <= maxLabelCount) {
    return crumbs;
  }
  const volumeCrumbs = crumbs.slice(0, 1).map((crumb) => ({ ...crumb, icon: HardDrive }));
  const directoryCrumbs = crumbs.slice(1);
  if (directoryCrumbs.length <= 1) {
    return [...volumeCrumbs, ...directoryCrumbs];
  }
  const nearestCrumbs = directoryCrumbs
    .slice(-maxLabelCount)
    .map((crumb, index) => (index === 0 ? { ...crumb, icon: Ellipsis } : crumb));
  return [...volumeCrumbs, ...nearestCrumbs];
}

interface BreadcrumbsProps {
  volume: StorageVolume;
  path: string;
  onOpen: (path: string) => void;
}

export function Breadcrumbs({ volume, path, onOpen }: BreadcrumbsProps) {
  const getLabel = useGetDirectoryLabel();
  const ancestorPaths = listAncestorPaths(volume.path, path).slice(0, -1);
  const crumbs = listCrumbs(ancestorPaths, useIsCompact() ? 1 : 2);
  return (
    <Row isFlexible gap={SPACING.xs} style={styles.row}>
      {crumbs.map(({ path: ancestorPath, icon }) => (
        <Crumb
          key={ancestorPath}
          label={getLabel(ancestorPath, volume)}
          icon={icon}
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
