import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isolateLeftToRight } from '../../../lib/text';
import {
  Column,
  Icon,
  RowLayout,
  SelectionMark,
  SPACING,
  Text,
  TOUCH_TARGET_SIZE,
  Touchable,
  useFormatter,
  useTheme,
} from '../../../ui';
import { FileTypeIcon } from '../../../ui/files/file-type-icon';
import { summarizeFiles } from '../domain/archive-listing';
import type { BrowserItem } from '../domain/browse-entries';
import { useArchiveLabels } from '../hooks/use-archive-labels';

interface EntryRowProps {
  item: BrowserItem;
  isSelecting: boolean;
  isSelected: boolean;
  isUnlocked: boolean;
  onOpen: () => unknown;
  onToggle: () => void;
}

export function EntryRow({ item, isSelecting, isSelected, onToggle, ...props }: EntryRowProps) {
  const { t } = useTranslation('archives');
  const { formatByteSize } = useFormatter();
  const { describeFiles } = useArchiveLabels();
  const { colors } = useTheme();
  const summary = summarizeFiles(item.entries);
  const isEncrypted = item.entries.some(({ encryption }) => encryption !== null);

  const checkbox = (
    <Touchable
      role="checkbox"
      aria-label={t('viewer.select', { name: item.name })}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onToggle}
      style={styles.checkbox}
    >
      {isSelecting ? (
        <SelectionMark shape="checkbox" isSelected={isSelected} />
      ) : (
        <FileTypeIcon name={item.name} kind={item.kind} tint="archives" />
      )}
    </Touchable>
  );

  return (
    <View style={isSelected && { backgroundColor: colors.accentSubtle }}>
      <RowLayout leading={checkbox} minHeight={60}>
        <Touchable
          feedback="dim"
          onPress={isSelecting ? onToggle : props.onOpen}
          onLongPress={onToggle}
          style={styles.content}
        >
          <Column isFlexible>
            <Text weight="500" numberOfLines={2}>
              {isolateLeftToRight(item.name)}
            </Text>
            <Text variant="footnote" color="textSecondary">
              {item.kind === 'file' ? formatByteSize(summary.sizeBytes) : describeFiles(summary)}
            </Text>
          </Column>
          {isEncrypted && (
            <View role="img" aria-label={t('viewer.protected')}>
              <Icon icon={props.isUnlocked ? LockOpen : Lock} size={16} />
            </View>
          )}
        </Touchable>
      </RowLayout>
    </View>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    margin: -2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
});
