import { FlashList } from '@shopify/flash-list';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getBaseName } from '../../../lib/files';
import { isolateLeftToRight } from '../../../lib/text';
import {
  BottomSheet,
  Button,
  Column,
  EmptyState,
  RADIUS,
  SPACING,
  Text,
  useFormatter,
  useTheme,
} from '../../../ui';
import type { ArchiveEntry } from '../domain/archive-listing';
import {
  getTextDirection,
  MAX_IMAGE_PREVIEW_BYTES,
  MAX_TEXT_PREVIEW_BYTES,
  splitTextBlocks,
  type EntryPreview,
} from '../domain/preview';

function TextPreview({ text }: { text: string }) {
  const blocks = useMemo(() => splitTextBlocks(text), [text]);
  const direction = getTextDirection(text);
  return (
    <FlashList
      data={blocks}
      tabIndex={0}
      renderItem={({ item }) => (
        <Text selectable variant="subhead" style={{ direction, writingDirection: direction }}>
          {item}
        </Text>
      )}
      contentContainerStyle={styles.text}
    />
  );
}

function ImagePreview({ uri, name }: { uri: string; name: string }) {
  const { t } = useTranslation('archives');
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) {
    return <EmptyState icon={EyeOff} tint="archives" title={t('preview.imageFailed')} />;
  }
  return (
    <Image
      source={{ uri }}
      alt={name}
      resizeMode="contain"
      resizeMethod="resize"
      onError={() => setHasFailed(true)}
      style={styles.image}
    />
  );
}

interface PreviewSheetProps {
  entry: ArchiveEntry;
  preview: EntryPreview;
  onExtract: () => unknown;
  onClose: () => void;
}

export function PreviewSheet({ entry, preview, onExtract, onClose }: PreviewSheetProps) {
  const { t } = useTranslation('archives');
  const { formatByteSize, joinDetails } = useFormatter();
  const backgroundColor = useTheme().colors.background;
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.xl);
  const name = getBaseName(entry.path);
  const sheetProps = { title: isolateLeftToRight(name), onClose };
  const extractButton = <Button label={t('preview.extract')} onPress={onExtract} />;

  if (preview.kind === 'unavailable') {
    const max = formatByteSize(MAX_IMAGE_PREVIEW_BYTES);
    return (
      <BottomSheet {...sheetProps}>
        <Text color="textSecondary">{t(`preview.${preview.reason}`, { max })}</Text>
        {extractButton}
      </BottomSheet>
    );
  }

  const isTruncated = preview.kind === 'text' && preview.isTruncated;
  return (
    <BottomSheet {...sheetProps} isScrollable={false}>
      <Column isFlexible gap={SPACING.md} style={[styles.body, { paddingBottom }]}>
        <Text variant="footnote" color="textSecondary">
          {joinDetails(
            formatByteSize(entry.sizeBytes),
            isTruncated
              ? t('preview.truncated', { size: formatByteSize(MAX_TEXT_PREVIEW_BYTES) })
              : null,
          )}
        </Text>
        <Column isFlexible style={[styles.frame, { backgroundColor }]}>
          {preview.kind === 'text' ? (
            <TextPreview text={preview.text} />
          ) : (
            <ImagePreview uri={preview.uri} name={name} />
          )}
        </Column>
        {extractButton}
      </Column>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: SPACING.xl },
  frame: { borderRadius: RADIUS.banner, overflow: 'hidden' },
  image: { flex: 1, width: '100%' },
  text: { padding: SPACING.lg },
});
