import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Column, Icon, RADIUS, SPACING, Text, useIsCompact, useTheme } from '../../../ui';
import { getPayloadTitle } from '../domain/describe-payload';
import { parsePayload } from '../domain/parse-payload';
import type { QrCode } from '../domain/qr-code';
import { useIsolate } from '../hooks/use-isolate';
import { QrPreview } from './qr-preview';

const MAX_PREVIEW_SIZE = 224;
/** Leaves a short screen room for the first fields. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.27;

/** Says what a scanner will make of `content`. */
function Caption({ content }: { content: string | null }) {
  const { t } = useTranslation('codes');
  const isolate = useIsolate();
  const lineCount = useIsCompact() ? 2 : 1;

  function getCaption(): string {
    if (content === null) {
      return t('creator.placeholder');
    }
    const payload = parsePayload(content);
    if (payload.kind === 'text' || payload.kind === 'otp' || payload.kind === 'product') {
      return t('creator.captions.text');
    }
    return t(`creator.captions.${payload.kind}`, { title: isolate(getPayloadTitle(payload)) });
  }

  return (
    <Text variant="footnote" color="textSecondary" align="center" numberOfLines={lineCount}>
      {getCaption()}
    </Text>
  );
}

/** Shows a placeholder while `qrCode`, which encodes `content`, is null. */
export function CreatorPreview({
  content,
  qrCode,
}: {
  content: string | null;
  qrCode: QrCode | null;
}) {
  const { t } = useTranslation('codes');
  const backgroundColor = useTheme().colors.surfaceMuted;
  const { height } = useWindowDimensions();
  const size = Math.min(MAX_PREVIEW_SIZE, Math.round(height * MAX_WINDOW_HEIGHT_FRACTION));
  return (
    <Column gap={SPACING.sm} style={styles.preview}>
      {qrCode === null ? (
        <View style={[styles.placeholder, { backgroundColor, width: size, height: size }]}>
          <Icon icon={QrCodeIcon} size={72} color="borderStrong" strokeWidth={1.2} />
        </View>
      ) : (
        <QrPreview qrCode={qrCode} size={size} label={t('qrCode')} />
      )}
      <Caption content={qrCode === null ? null : content} />
    </Column>
  );
}

const styles = StyleSheet.create({
  preview: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.lg },
  placeholder: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.group,
  },
});
