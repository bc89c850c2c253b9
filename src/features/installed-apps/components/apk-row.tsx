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

/** A system app's version can fill several lines; the details sheet shows all of it. */
const MAX_VERSION_LENGTH = 10;

function shortenVersion(version: string): string {
  return version.length > MAX_VERSION_LENGTH ? `${version.slice(0, MAX_VERSION_LENGTH)}…` : version;
}

function ApkSummary({ app, extraction }: { app: ListedApp; extraction?: Extraction }) {
  const { t } = useTranslation(['installedApps', 'common']);
  const formatter = useFormatter();
  const size = formatter.formatByteSize(app.sizeBytes);
  const version = isolateLeftToRight(shortenVersion(app.versionName ?? String(app.versionCode)));
  const progressOrVersion =
    extraction?.status === 'running'
      ? t('extractor.progress', { percent: formatter.formatPercent(extraction.percent / 100) })
      : t('extractor.version', { version });
  return (
    <Text variant="footnote" color="textSecondary">
      {extraction?.status === 'exported' ? (
        <Text variant="footnote" weight="600" tint="success">
          {t('extractor.extracted')}
        </Text>
      ) : (
        progressOrVersion
      )}
      {t('common:detailSeparator') + size}
    </Text>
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
  action: { paddingEnd: SPACING.lg },
  separator: { position: 'absolute', top: 0, start: 0, end: 0 },
});
