import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import type { StorageVolume } from '../../../ports/shared-storage';
import { Icon, Row, SPACING, Text, TOUCH_TARGET_SIZE, Touchable } from '../../../ui';
import { listAncestorPaths } from '../domain/locations';
import { useGetDirectoryLabel } from '../hooks/use-directory';

const ELLIPSIS = '…';

interface BreadcrumbsProps {
  volume: StorageVolume;
  path: string;
  onOpen: (path: string) => void;
}

/** Shows the volume, the parent and the directory. An ellipsis opens the ancestor between them. */
export function Breadcrumbs({ volume, path, onOpen }: BreadcrumbsProps) {
  const getLabel = useGetDirectoryLabel();
  const ancestorPaths = listAncestorPaths(volume.path, path).slice(0, -1);
  const isCollapsed = ancestorPaths.length > 2;
  const visiblePaths = isCollapsed ? [volume.path, ...ancestorPaths.slice(-2)] : ancestorPaths;
  return (
    <Row isFlexible role="navigation" gap={SPACING.xs} style={styles.row}>
      {visiblePaths.map((ancestorPath, index) => (
        <Fragment key={ancestorPath}>
          <Touchable
            aria-label={getLabel(ancestorPath, volume)}
            feedback="dim"
            hitSlop={SPACING.sm}
            onPress={() => onOpen(ancestorPath)}
            style={styles.ancestor}
          >
            <Text variant="subhead" color="textSecondary" numberOfLines={1}>
              {isCollapsed && index === 1 ? ELLIPSIS : getLabel(ancestorPath, volume)}
            </Text>
          </Touchable>
          <Icon icon={ChevronRight} size={14} isMirrored />
        </Fragment>
      ))}
      <Text variant="subhead" weight="600" numberOfLines={1} style={styles.current}>
        {getLabel(path, volume)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET_SIZE },
  ancestor: {
    flexShrink: 2,
    minWidth: 28,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
  },
  current: { flexShrink: 1 },
});
