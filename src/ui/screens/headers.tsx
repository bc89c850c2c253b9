import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, IconButton } from '../controls/button';
import { Column, Row } from '../primitives/layout';
import { MAX_LARGE_TEXT_SCALE, Text } from '../primitives/text';
import { SPACING } from '../theme/metrics';
import { useIsCompact } from '../theme/use-is-compact';
import { useGoBack } from './use-go-back';

interface NavigationHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Replaces popping the screen. */
  onBack?: () => void;
}

export function NavigationHeader({ title, subtitle, actions, onBack }: NavigationHeaderProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isCompact = useIsCompact();
  return (
    <Row gap={SPACING.md} style={styles.header}>
      <IconButton icon={ChevronLeft} isIconMirrored label={t('back')} onPress={onBack ?? goBack} />
      <Column isFlexible>
        <Text
          role="heading"
          variant={isCompact ? 'headline' : 'title'}
          numberOfLines={isCompact ? 2 : 1}
          maxFontSizeMultiplier={MAX_LARGE_TEXT_SCALE}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="footnote"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_LARGE_TEXT_SCALE}
            style={styles.subtitle}
          >
            {subtitle}
          </Text>
        )}
      </Column>
      {!!actions && <Row>{actions}</Row>}
    </Row>
  );
}

interface ModalHeaderProps {
  title: string;
  onSave: () => unknown;
  saveLabel?: string;
  isSaveDisabled?: boolean;
}

export function ModalHeader({ title, onSave, saveLabel, isSaveDisabled }: ModalHeaderProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Row style={styles.header}>
      <Row style={styles.modalSide}>
        <IconButton icon={X} label={t('close')} onPress={goBack} />
      </Row>
      <Text
        role="heading"
        variant="headline"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_LARGE_TEXT_SCALE}
        style={styles.modalTitle}
      >
        {title}
      </Text>
      <Row style={styles.modalSide} justify="flex-end">
        <Button
          size="small"
          label={saveLabel ?? t('save')}
          isDisabled={isSaveDisabled}
          onPress={onSave}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 68, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  subtitle: { marginTop: -2 },
  modalSide: { minWidth: 72 },
  modalTitle: { flex: 1 },
});
