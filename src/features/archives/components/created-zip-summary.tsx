import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { getBaseName, getParentPath } from '../../../lib/files';
import { isolateLeftToRight } from '../../../lib/text';
import {
  Button,
  EmptyState,
  NavigationHeader,
  Screen,
  useFormatter,
  useGoBack,
  useShowToast,
} from '../../../ui';
import { useArchiveLabels } from '../hooks/use-archive-labels';
import { useArchivesService } from '../hooks/use-archives-service';
import { useDescribeArchiveError } from '../hooks/use-describe-archive-error';
import type { CreatedZip } from '../services/engine/create-zip';

export function CreatedZipSummary({ zip: { path, partPaths } }: { zip: CreatedZip }) {
  const { t } = useTranslation(['archives', 'common']);
  const archives = useArchivesService();
  const goBack = useGoBack();
  const showToast = useShowToast();
  const describeError = useDescribeArchiveError();
  const { joinDetails } = useFormatter();
  const { getDirectoryName } = useArchiveLabels();

  const shareParts = () =>
    archives
      .shareFiles(partPaths)
      .catch((error: unknown) => showToast({ icon: TriangleAlert, message: describeError(error) }));

  return (
    <Screen
      header={<NavigationHeader title={t('create.title')} />}
      footer={
        <>
          <Button label={t('common:done')} onPress={goBack} />
          <Button variant="secondary" label={t('common:share')} onPress={shareParts} />
        </>
      }
    >
      <EmptyState
        icon={CircleCheck}
        tint="success"
        title={t('create.ready', { name: isolateLeftToRight(getBaseName(path)) })}
        message={joinDetails(
          t('savedIn', { name: getDirectoryName(getParentPath(path)) }),
          partPaths.length > 1 ? t('create.partCount', { count: partPaths.length }) : null,
        )}
      />
    </Screen>
  );
}
