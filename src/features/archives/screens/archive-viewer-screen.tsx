import { useTranslation } from 'react-i18next';

import { isolateLeftToRight } from '../../../lib/text';
import { NavigationHeader, Screen, SkeletonRows, useGoBack } from '../../../ui';
import { ArchiveContents } from '../components/archive-contents';
import { ArchiveProgressPanel } from '../components/archive-progress-panel';
import { OpenFailure } from '../components/open-failure';
import type { ArchiveSource } from '../domain/archive-listing';
import { useOpenedArchive } from '../hooks/use-opened-archive';

export function ArchiveViewerScreen({ source }: { source: ArchiveSource }) {
  const { t } = useTranslation('archives');
  const goBack = useGoBack();
  const { outcome, progress, nameEncoding, reopenArchive } = useOpenedArchive(source);

  if (outcome?.status === 'completed') {
    return (
      <ArchiveContents
        archive={outcome.value}
        nameEncoding={nameEncoding}
        onChangeEncoding={reopenArchive}
      />
    );
  }

  const header = <NavigationHeader title={isolateLeftToRight(source.name || t('title'))} />;
  if (outcome?.status === 'failed') {
    return (
      <Screen header={header}>
        <OpenFailure error={outcome.error} onRetry={() => reopenArchive()} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<ArchiveProgressPanel action="open" progress={progress} onCancel={goBack} />}
    >
      <SkeletonRows rowCount={5} />
    </Screen>
  );
}
