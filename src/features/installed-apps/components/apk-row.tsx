import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isolateLeftToRight } from '../../../lib/text';
import {
  Column,
  HasSeparatorContext,
  Row,
  RowLayout,
  SPACING,
  Separator,
  Text,
  Touchable,
  useFormatter,
} from '../../../ui';
import type { ListedApp } from '../domain/app-list';
import { useExtraction } from '../hooks/use-extraction';
import type { Extraction } from '../services/extraction-queue';
import { AppIcon } from './app-icon';
import { AppLabels } from './app-labels';
import { ExtractionAction } from './extraction-action';

function ApkSummary({ app, extraction }: { app: ListedApp; extraction?: Extraction }) {
  const { t } = useTranslation(['installedApps', 'common']);
  const formatter = useFormatter();
  const size = formatter.formatByteSize(app.sizeBytes);
  const version = isolateLeftToRight(app.versionName ?? String(app.versionCode));
  return (
    <Row gap={0}>
      {extraction?.status === 'exported' ? (
        <Text
          variant="footnote"
          weight="600"
          tint="success"
          numberOfLines={1}
          style={styles.status}
        >
          {t('extractor.extracted')}
        </Text>
      ) : (
        <Text variant="footnote" color="textSecondary" numberOfLines={1} style={styles.status}>
          {extraction === undefined
            ? t('extractor.version', { version })
            : t('extractor.progress', {
                percent: formatter.formatPercent(extraction.percent / 100),
              })}
        </Text>
      )}
      <Text variant="footnote" color="textSecondary" style={styles.size}>
        {t('common:detailSeparator') + size}
      </Text>
    </Row>
  );
}

/** The labels and the action are sibling controls, because a control may not contain another. */
export function ApkRow({ app, onPress }: { app: ListedApp; onPress: () => void }) {
  const extraction = useExtraction(app);
  return (
    <Row gap={0} align="stretch">
      <Touchable feedback="dim" onPress={onPress} style={styles.labels}>
        <RowLayout leading={<AppIcon app={app} />} minHeight={80}>
          <AppLabels app={app}>
            <ApkSummary app={app} extraction={extraction} />
          </AppLabels>
        </RowLayout>
      </Touchable>
      <Column justify="center" style={styles.action}>
        {use(HasSeparatorContext) && <Separator style={styles.separator} />}
        <ExtractionAction app={app} extraction={extraction} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  labels: { flex: 1, minWidth: 0, marginEnd: -SPACING.sm },
  size: { flexShrink: 0 },
  status: { flexShrink: 1 },
  action: { paddingEnd: SPACING.lg },
  separator: { position: 'absolute', top: 0, start: 0, end: 0 },
});
