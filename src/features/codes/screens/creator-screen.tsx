import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import Star from 'lucide-react-native/icons/star';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import {
  Button,
  Card,
  Chip,
  ChipGroup,
  FieldError,
  IconButton,
  NavigationHeader,
  Row,
  SPACING,
  Screen,
  useDiscardGuard,
  useIsCompact,
  useShowToast,
} from '../../../ui';
import { CreatorFields } from '../components/creator-fields';
import { CreatorPreview } from '../components/creator-preview';
import { KIND_ICONS } from '../components/kind-icons';
import { NoticeBanner } from '../components/notice-banner';
import { EMPTY_CODE_FORM, FORM_KINDS } from '../domain/code-form';
import { createQrCode } from '../domain/qr-code';
import type { Notice } from '../hooks/notice';
import { useCodeForm } from '../hooks/use-code-form';
import { useCreatedRecord } from '../hooks/use-created-record';
import { usePngExport } from '../hooks/use-png-export';
import { usePreviewCode } from '../hooks/use-preview-code';

export function CreatorScreen() {
  const { t } = useTranslation(['codes', 'common']);
  const showToast = useShowToast();
  const isCompact = useIsCompact();
  const form = useCodeForm();
  const preview = usePreviewCode(form.content);
  const isTooLong = preview.content !== null && preview.qrCode === null;
  const record = useCreatedRecord(form.content);
  const exportPng = usePngExport();
  const [failure, setFailure] = useState<Notice | null>(null);
  const [exportedValues, setExportedValues] = useState(EMPTY_CODE_FORM);
  const { discardDialog } = useDiscardGuard({
    hasChanges: JSON.stringify(form.values) !== JSON.stringify(exportedValues),
  });

  // Above the keyboard, the footer's banner would leave no room for the form.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => setFailure(null));
    return () => subscription.remove();
  }, []);

  async function exportCode(target: 'photos' | 'share') {
    const qrCode = form.content === null ? null : createQrCode(form.content);
    if (qrCode === null) {
      // The inline message can be scrolled out of view.
      showToast({ icon: CircleAlert, message: t('creator.checkFields') });
      form.markSubmitted();
      return;
    }
    const outcome = await exportPng(qrCode, target);
    if (outcome !== 'pngSaved' && outcome !== 'pngShared') {
      Keyboard.dismiss();
      setFailure(outcome);
      return;
    }
    if (outcome === 'pngSaved') {
      showToast({ message: t('notices.pngSaved.title') });
    }
    setFailure(null);
    setExportedValues(form.values);
    record.addRecord();
  }

  function toggleFavorite() {
    if (!record.isRecorded && !record.isFavorite) {
      showToast({ icon: Star, message: t('creator.favoritePending') });
    }
    record.toggleFavorite();
  }

  const favoriteButton = (
    <IconButton
      icon={Star}
      label={record.isFavorite ? t('creator.removeFavorite') : t('creator.addFavorite')}
      tint={record.isFavorite ? 'codes' : undefined}
      isIconFilled={record.isFavorite}
      onPress={toggleFavorite}
    />
  );
  const footer = (
    <>
      {failure !== null && <NoticeBanner notice={failure} />}
      <Row gap={10} align="stretch">
        <Button
          icon={isCompact ? undefined : Download}
          label={t('savePng')}
          onPress={() => exportCode('photos')}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon={isCompact ? undefined : Share2}
          label={t('common:share')}
          onPress={() => exportCode('share')}
          style={styles.button}
        />
      </Row>
    </>
  );

  return (
    <Screen
      header={<NavigationHeader title={t('creator.title')} actions={favoriteButton} />}
      footer={footer}
    >
      <ChipGroup label={t('creator.type')} layout="scroll">
        {FORM_KINDS.map((kind) => (
          <Chip
            key={kind}
            icon={KIND_ICONS[kind]}
            label={t(`kinds.${kind}`)}
            isSelected={kind === form.kind}
            onPress={() => form.setKind(kind)}
          />
        ))}
      </ChipGroup>
      <CreatorPreview {...preview} />
      <Card key={form.kind}>
        <CreatorFields form={form} />
        {isTooLong && <FieldError message={t('creator.tooLong')} />}
      </Card>
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, paddingHorizontal: SPACING.sm } });
