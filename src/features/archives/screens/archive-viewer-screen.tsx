import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';

import { isolateLeftToRight } from '../../../lib/text';
import { EmptyState, NavigationHeader, Screen, SkeletonRows, useGoBack } from '../../../ui';
import { ArchiveContents } from '../components/archive-contents';
import { ArchiveProgressPanel } from '../components/archive-progress-panel';
import type { ArchiveSource } from '../domain/archive-listing';
import { useDescribeArchiveError } from '../hooks/use-describe-archive-error';
import { useOpenedArchive } from '../hooks/use-opened-archive';

export function ArchiveViewerScreen({ source }: { source: ArchiveSource }) {
  const { t } = useTranslation(['archives', 'common']);
  const goBack = useGoBack();
  const describeError = useDescribeArchiveError();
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
        <EmptyState
          icon={FileX}
          tint="danger"
          title={t('failed.open')}
          message={describeError(outcome.error)}
          action={{ label: t('common:retry'), onPress: () => reopenArchive() }}
        />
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
