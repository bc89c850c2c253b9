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
  useTrySave,
} from '../../../ui';
import type { CodeRecord } from '../domain/code-record';
import { getPayloadTitle } from '../domain/describe-payload';
import { parsePayload } from '../domain/parse-payload';
import { useCodesService } from '../hooks/use-codes-service';
import { useIsolate } from '../hooks/use-isolate';
import { KIND_ICONS } from './kind-icons';

const MAX_TITLE_LENGTH = 100;

interface HistoryRowProps {
  record: CodeRecord;
  today: LocalDate;
  onOpen: (record: CodeRecord) => void;
}

export const HistoryRow = memo(function HistoryRow({ record, today, onOpen }: HistoryRowProps) {
  const { t } = useTranslation('codes');
  const { history } = useCodesService();
  const formatter = useFormatter();
  const isolate = useIsolate();
  const trySave = useTrySave();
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
    <>
      <Touchable feedback="dim" onPress={() => onOpen(record)}>
        <RowLayout
          minHeight={64}
          leading={<IconTile icon={KIND_ICONS[payload.kind]} tint="codes" size={40} />}
        >
          <Column isFlexible style={styles.labels}>
            <Text weight="500" numberOfLines={1}>
              {isolate({ text: title, isLeftToRight })}
            </Text>
            <Text variant="footnote" color="textSecondary" numberOfLines={2}>
              {formatter.joinDetails(origin, timeText)}
            </Text>
          </Column>
        </RowLayout>
      </Touchable>
      <Touchable
        role="checkbox"
        aria-label={t('history.favoriteLabel', { title })}
        aria-checked={record.favorite}
        haptic="selection"
        onPress={() => trySave(() => history.setFavorite(record, !record.favorite))}
        style={styles.favoriteButton}
      >
        <Icon
          icon={Star}
          color="borderStrong"
          tint={record.favorite ? 'codes' : undefined}
          isFilled={record.favorite}
        />
      </Touchable>
    </>
  );
});

const styles = StyleSheet.create({
  labels: { paddingVertical: SPACING.sm, paddingEnd: SPACING.xxxl },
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
