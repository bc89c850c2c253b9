import FolderOpen from 'lucide-react-native/icons/folder-open';
import PackageOpen from 'lucide-react-native/icons/package-open';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDecimal } from '../../../lib/numbers';
import { isolateLeftToRight } from '../../../lib/text';
import {
  Button,
  EmptyState,
  Footnote,
  GroupedList,
  NavigationHeader,
  Row,
  Screen,
  SPACING,
  useFormatter,
} from '../../../ui';
import { CollapsibleButton } from '../../../ui/controls/collapsible-button';
import { summarizeFiles } from '../domain/archive-listing';
import { collectEntries, type BrowserItem } from '../domain/browse-entries';
import { useArchiveActions } from '../hooks/use-archive-actions';
import { useArchiveBrowser } from '../hooks/use-archive-browser';
import { useArchiveLabels } from '../hooks/use-archive-labels';
import { ArchiveNotices, type ArchiveNoticesProps } from './archive-notices';
import { ArchiveProgressPanel } from './archive-progress-panel';
import { EntryRow } from './entry-row';
import { OutcomeBanner } from './outcome-banner';
import { PasswordSheet } from './password-sheet';
import { PreviewSheet } from './preview-sheet';

/** The viewer of an archive that has opened. Extract acts on what the header describes. */
export function ArchiveContents(props: ArchiveNoticesProps) {
  const { archive } = props;
  const { t } = useTranslation('archives');
  const { joinDetails } = useFormatter();
  const { describeFiles } = useArchiveLabels();
  const { running, outcome, passwordPrompt, ...actions } = useArchiveActions(archive);
  const browser = useArchiveBrowser(archive.entries, {
    isExtracting: running?.action === 'extract',
  });
  const { directoryNames, items, selectedKeys, selectedEntries } = browser;
  const isSelecting = selectedKeys.size > 0;
  const isRoot = directoryNames.length === 0;

  const scope = useMemo(() => {
    const entries = isSelecting ? selectedEntries : collectEntries(items);
    const encryption = entries.find((entry) => entry.encryption !== null)?.encryption;
    return { entries, encryption, summary: summarizeFiles(entries) };
  }, [isSelecting, selectedEntries, items]);

  function openItem({ kind, name, entries: [entry] }: BrowserItem) {
    if (kind === 'directory') {
      browser.openDirectory([...directoryNames, name]);
    } else if (entry !== undefined && running === null) {
      void actions.previewEntry(entry);
    }
  }

  function renderFooter() {
    if (running !== null) {
      return <ArchiveProgressPanel {...running} onCancel={actions.cancelOperation} />;
    }
    if (outcome !== null && outcome.kind !== 'previewed') {
      return <OutcomeBanner outcome={outcome} onDismiss={actions.dismissOutcome} />;
    }
    const buttonProps = { variant: 'neutral', size: 'small', style: styles.button } as const;
    return (
      isSelecting && (
        <Row align="stretch">
          <Button {...buttonProps} label={t('viewer.selectAll')} onPress={browser.selectAll} />
          <Button {...buttonProps} label={t('viewer.clear')} onPress={browser.clearSelection} />
        </Row>
      )
    );
  }

  const header = (
    <NavigationHeader
      title={
        isSelecting
          ? t('viewer.selected', { amount: formatDecimal(selectedKeys.size) })
          : isolateLeftToRight(directoryNames.at(-1) ?? archive.name)
      }
      subtitle={joinDetails(describeFiles(scope.summary), scope.encryption)}
      actions={
        items.length > 0 && (
          <CollapsibleButton
            icon={PackageOpen}
            label={t('viewer.extract')}
            isDisabled={running !== null}
            onPress={() =>
              actions.extractEntries(isRoot && !isSelecting ? undefined : scope.entries)
            }
          />
        )
      }
    />
  );

  return (
    <Screen isScrollable={false} header={header} footer={renderFooter()}>
      <GroupedList
        key={directoryNames.join('/')}
        sections={[{ id: 'entries', items }]}
        getItemKey={({ key }) => key}
        renderItem={(item) => (
          <EntryRow
            item={item}
            isSelecting={isSelecting}
            isSelected={selectedKeys.has(item.key)}
            isUnlocked={passwordPrompt.isUnlocked}
            onOpen={() => openItem(item)}
            onToggle={() => {
              actions.dismissOutcome();
              browser.toggleItem(item);
            }}
          />
        )}
        ListHeaderComponent={isRoot ? <ArchiveNotices {...props} /> : null}
        ListEmptyComponent={
          <EmptyState
            icon={FolderOpen}
            tint="archives"
            title={isRoot ? t('viewer.emptyArchive') : t('viewer.emptyDirectory')}
            message={t('viewer.emptyHint')}
          />
        }
        ListFooterComponent={
          items.length > 1 && !isSelecting ? (
            <View style={styles.hint}>
              <Footnote>{t('viewer.hint')}</Footnote>
            </View>
          ) : null
        }
      />
      {outcome?.kind === 'previewed' && (
        <PreviewSheet
          {...outcome}
          onExtract={() => actions.extractEntries([outcome.entry])}
          onClose={actions.dismissOutcome}
        />
      )}
      {passwordPrompt.request !== null && (
        <PasswordSheet
          archiveName={archive.name}
          isRetry={passwordPrompt.request.isRetry}
          onSubmit={passwordPrompt.submitPassword}
          onCancel={passwordPrompt.cancelRequest}
        />
      )}
      {actions.conflictDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  hint: { paddingTop: SPACING.md },
});
