import Download from 'lucide-react-native/icons/download';
import Image from 'lucide-react-native/icons/image';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ScannedCode } from '../../../lib/codes';
import { Button, Column, Row, SPACING, Separator, Text } from '../../../ui';
import { createQrCode } from '../domain/qr-code';
import type { Notice } from '../hooks/notice';
import { usePngExport } from '../hooks/use-png-export';
import { NoticeBanner } from './notice-banner';
import { QrPreview } from './qr-preview';

const PREVIEW_SIZE = 200;

/** A record's content as a QR code, whichever symbology it was scanned from. */
export function ResultCode({ code }: { code: ScannedCode }) {
  const { t } = useTranslation('codes');
  const exportPng = usePngExport();
  const [notice, setNotice] = useState<Notice | null>(null);
  const qrCode = useMemo(() => createQrCode(code.content), [code.content]);
  if (qrCode === null) {
    return null;
  }

  const exportCode = async (target: 'photos' | 'share') => {
    const outcome = await exportPng(qrCode, target);
    setNotice(outcome === 'pngShared' ? null : outcome);
  };
  const buttonProps = { size: 'small', variant: 'plain', style: styles.button } as const;
  return (
    <Column gap={SPACING.sm}>
      <Separator style={styles.separator} />
      <QrPreview qrCode={qrCode} size={PREVIEW_SIZE} label={t('qrCode')} />
      {code.format !== 'qr' && (
        <Text variant="footnote" color="textSecondary" align="center">
          {t('result.shownAsQr')}
        </Text>
      )}
      {notice !== null && <NoticeBanner notice={notice} />}
      <Row justify="center">
        <Button
          {...buttonProps}
          icon={Download}
          label={t('savePng')}
          onPress={() => exportCode('photos')}
        />
        <Button
          {...buttonProps}
          icon={Image}
          label={t('result.shareImage')}
          onPress={() => exportCode('share')}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  separator: { marginBottom: SPACING.sm },
  button: { flexShrink: 1, paddingHorizontal: SPACING.sm },
});
