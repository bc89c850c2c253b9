import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { addDays, type LocalDate } from '../../../lib/calendar';
import {
  Column,
  Icon,
  IconTile,
  RowLayout,
  SPACING,
  TOUCH_TARGET_SIZE,
  Text,
  Touchable,
  useFormatter,
} from '../../../ui';
import { SwipeToDeleteRow } from '../../../ui/lists/swipe-to-delete-row';
import type { CodeRecord } from '../domain/code-record';
import { getPayloadTitle } from '../domain/describe-payload';
import { parsePayload } from '../domain/parse-payload';
import { useCodesService } from '../hooks/use-codes-service';
import { useDeleteRecord } from '../hooks/use-delete-record';
import { useIsolate } from '../hooks/use-isolate';
import { KIND_ICONS } from './kind-icons';

const MAX_TITLE_LENGTH = 100;
const NO_BREAK_SPACE = '\u00a0';

function FavoriteButton({ record, title }: { record: CodeRecord; title: string }) {
  const { t } = useTranslation('codes');
  const { history } = useCodesService();
  return (
    <Touchable
      role="checkbox"
      aria-label={t('history.favoriteLabel', { title })}
      aria-checked={record.favorite}
      haptic="selection"
      onPress={() => history.setFavorite(record, !record.favorite)}
      style={styles.favoriteButton}
    >
      <Icon
        icon={Star}
        color="borderStrong"
        tint={record.favorite ? 'codes' : undefined}
        isFilled={record.favorite}
      />
    </Touchable>
  );
}

interface HistoryRowProps {
  record: CodeRecord;
  today: LocalDate;
  isSwipedOpen: boolean;
  /** Receives null when the row closes. */
  onSwipe: (recordId: string | null) => void;
  onOpen: (record: CodeRecord) => void;
}

export const HistoryRow = memo(function HistoryRow({ record, today, ...props }: HistoryRowProps) {
  const { t } = useTranslation('codes');
  const formatter = useFormatter();
  const isolate = useIsolate();
  const deleteRecord = useDeleteRecord();
  const payload = parsePayload(record.content, record.format);
  const kindName = t(`kinds.${payload.kind}`);
  const { text, isLeftToRight } = getPayloadTitle(payload);
  const title = text.replace(/\s+/g, ' ').trim().slice(0, MAX_TITLE_LENGTH) || kindName;
  const origin = t(`history.origins.${record.scanInput ?? 'created'}`, { kind: kindName });
  // The section header names the day of the newest records, and the year of the older ones.
  const timeText =
    record.date >= addDays(today, -1)
      ? formatter.formatInstantTime(Date.parse(record.createdAt))
      : formatter.formatDate(record.date);

  return (
    <SwipeToDeleteRow
      testID={`swipe-${record.id}`}
      isOpen={props.isSwipedOpen}
      onOpenChange={(isOpen) => props.onSwipe(isOpen ? record.id : null)}
      onDelete={() => deleteRecord(record)}
      onPress={() => props.onOpen(record)}
      accessory={<FavoriteButton record={record} title={title} />}
    >
      <RowLayout
        minHeight={64}
        leading={<IconTile icon={KIND_ICONS[payload.kind]} tint="codes" size={40} />}
      >
        <Column isFlexible style={styles.labels}>
          <Text weight="500" numberOfLines={1} style={isLeftToRight && styles.leftToRightTitle}>
            {isolate({ text: title, isLeftToRight })}
          </Text>
          <Text variant="footnote" color="textSecondary" numberOfLines={2}>
            {formatter.joinDetails(origin, timeText.replace(/ /g, NO_BREAK_SPACE))}
          </Text>
        </Column>
      </RowLayout>
    </SwipeToDeleteRow>
  );
});

const styles = StyleSheet.create({
  labels: { paddingVertical: SPACING.sm, paddingEnd: SPACING.xxxl },
  // Truncates the end of a link, and never its host, in Arabic layout too.
  leftToRightTitle: { writingDirection: 'ltr' },
  favoriteButton: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    end: SPACING.xs,
    width: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
