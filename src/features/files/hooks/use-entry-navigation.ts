import { useNavigation, useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import type { FileEntry } from '../../../ports/file-system';
import { useShowToast } from '../../../ui';
import { escapeRouteParameter } from '../../../ui/files/escape-route-parameter';
import { useDescribeFileError } from '../../../ui/files/use-describe-file-error';
import { useOpenFile } from '../../../ui/files/use-open-file';
import { isArchiveName } from '../../archives';
import { removeNestedEntries } from '../domain/locations';
import { useFilesService } from './use-files-service';

/** The actions that lead to another screen or app. */
export function useEntryNavigation() {
  const { t } = useTranslation('files');
  const files = useFilesService();
  const router = useRouter();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const describeError = useDescribeFileError();
  const openFile = useOpenFile(files.openFile);
  const showProblem = (message: string) => showToast({ icon: CircleAlert, message });

  /** Returns to the directory's screen if it is in the stack, and otherwise pushes one. */
  function openDirectory(directoryPath: string) {
    const path = escapeRouteParameter(directoryPath);
    const routes = navigation.getState()?.routes ?? [];
    const routeIndex = routes.findIndex(
      ({ name, params }) => name === 'files/browse' && (params as { path?: string })?.path === path,
    );
    if (routeIndex === -1) {
      router.push({ pathname: '/files/browse', params: { path } });
    } else if (routeIndex < routes.length - 1) {
      router.dismiss(routes.length - 1 - routeIndex);
    }
  }

  async function openEntry(entry: FileEntry) {
    if (entry.kind === 'directory') {
      openDirectory(entry.path);
    } else if (entry.kind === 'file' && isArchiveName(entry.name)) {
      router.push({
        pathname: '/archives/view',
        params: { path: escapeRouteParameter(entry.path) },
      });
    } else {
      await openFile(entry);
    }
  }

  async function shareEntries(entries: FileEntry[]) {
    if (entries.some(({ kind }) => kind !== 'file')) {
      return showProblem(t('errors.shareDirectory'));
    }
    try {
      await files.shareFiles(entries.map(({ path }) => path));
    } catch (error) {
      showProblem(describeError(error));
    }
  }

  function compressEntries(entries: FileEntry[], directory: string) {
    const paths = JSON.stringify(removeNestedEntries(entries).map(({ path }) => path));
    router.push({
      pathname: '/archives/create',
      params: { paths: escapeRouteParameter(paths), directory: escapeRouteParameter(directory) },
    });
  }

  return { openDirectory, openEntry, shareEntries, compressEntries };
}
