import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import {
  Icon,
  RADIUS,
  Row,
  SPACING,
  Text,
  Touchable,
  useTheme,
  useUiPorts,
  type IconComponent,
  type TintName,
} from '../../../ui';
import type { CodeRecord } from '../domain/code-record';
import { getReadableText } from '../domain/describe-payload';
import type { Payload } from '../domain/payload';
import type { Notice } from '../hooks/notice';
import { useCodesService } from '../hooks/use-codes-service';

const MIN_TILE_WIDTH = 62;

interface ActionTileProps {
  icon: IconComponent;
  label: string;
  tint?: TintName;
  /** Makes the tile a checkbox. */
  isChecked?: boolean;
  onPress: () => unknown;
}

function ActionTile({ icon, label, tint, isChecked, onPress }: ActionTileProps) {
  const { colors, tints } = useTheme();
  // Larger text widens the tiles, which then wrap instead of breaking a word.
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  const backgroundColor = tint === undefined ? colors.surfaceMuted : tints[tint].subtle;
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.tile, { backgroundColor, flexBasis }]}
    >
      <Icon icon={icon} color="textPrimary" tint={tint} isFilled={isChecked} />
      <Text variant="footnote" weight="500" align="center" tint={tint}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ResultActionsProps {
  payload: Payload;
  record: CodeRecord | null;
  onDelete?: () => void;
  showNotice: (notice: Notice) => void;
}

export function ResultActions({ payload, record, onDelete, showNotice }: ResultActionsProps) {
  const { t } = useTranslation(['codes', 'common']);
  const { clipboard, haptics } = useUiPorts();
  const { history, textSharer } = useCodesService();
  const [isCopied, setIsCopied] = useState(false);
  const isFavorite = useSyncExternalStore(
    history.subscribe,
    () => record !== null && history.getRecord(record)?.favorite === true,
  );
  const password = payload.kind === 'wifi' ? payload.password : '';
  const otpUri = payload.kind === 'otp' ? payload.uri : null;
  const copyLabel = password === '' ? t('result.copy') : t('result.copyPassword');

  async function runAction(performAction: () => unknown) {
    try {
      await performAction();
    } catch {
      showNotice('actionFailed');
    }
  }

  async function copyContent() {
    await clipboard.copyText(password || (otpUri ?? getReadableText(payload)));
    haptics.playEffect('light');
    setIsCopied(true);
  }

  return (
    <Row align="stretch" style={styles.row}>
      <ActionTile
        icon={isCopied ? Check : Copy}
        label={isCopied ? t('result.copied') : copyLabel}
        tint={isCopied ? 'success' : undefined}
        onPress={() => runAction(copyContent)}
      />
      {record !== null && (
        <ActionTile
          icon={Star}
          label={t('favorite')}
          tint={isFavorite ? 'codes' : undefined}
          isChecked={isFavorite}
          onPress={() => runAction(() => history.setFavorite(record, !isFavorite))}
        />
      )}
      {payload.kind !== 'otp' && (
        <ActionTile
          icon={Share2}
          label={t('common:share')}
          onPress={() => runAction(() => textSharer.shareText(getReadableText(payload)))}
        />
      )}
      {onDelete && <ActionTile icon={Trash} label={t('common:delete')} onPress={onDelete} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  tile: {
    flexGrow: 1,
    minHeight: 64,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 2,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    borderRadius: RADIUS.banner,
  },
});
