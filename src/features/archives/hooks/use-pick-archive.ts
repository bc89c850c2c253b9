import { useRouter } from 'expo-router';

import { escapeRouteParameter } from '../../../ui/files/escape-route-parameter';
import { isArchiveName } from '../domain/archive-name';
import { usePickFiles } from './use-pick-files';

/** Opens the viewer on the archive among the picked files. The others may be its parts. */
export function usePickArchive(navigation: 'push' | 'replace') {
  const router = useRouter();
  const { pickFiles, isPicking, failure } = usePickFiles();

  async function pickArchive() {
    const files = await pickFiles();
    const archive = files.find(({ name }) => isArchiveName(name)) ?? files[0];
    if (archive !== undefined) {
      const params = {
        path: escapeRouteParameter(archive.path),
        files: escapeRouteParameter(JSON.stringify(files)),
      };
      router[navigation]({ pathname: '/archives/view', params });
    }
  }

  return { pickArchive, isPicking, failure };
}
