import { useRouter } from 'expo-router';
import BrushCleaning from 'lucide-react-native/icons/brush-cleaning';
import Camera from 'lucide-react-native/icons/camera';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import Image from 'lucide-react-native/icons/image';
import Music from 'lucide-react-native/icons/music';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import {
  IconTile,
  ListGroup,
  ListRow,
  NavigationHeader,
  Screen,
  Section,
  SkeletonRows,
} from '../../../ui';
import { AllFilesGate } from '../../../ui/files/all-files-gate';
import { DirectoryError } from '../components/directory-error';
import { VolumeCard } from '../components/volume-card';
import { useEntryNavigation } from '../hooks/use-entry-navigation';
import { useFilesService } from '../hooks/use-files-service';
import { useRefreshedValue } from '../hooks/use-refreshed-value';

/** Android's standard directories, by their name on the primary volume. */
const SHORTCUTS = [
  { name: 'Download', icon: Download },
  { name: 'Documents', icon: FileText },
  { name: 'DCIM', icon: Camera },
  { name: 'Pictures', icon: Image },
  { name: 'Movies', icon: Film },
  { name: 'Music', icon: Music },
] as const;

function useStorageOverview() {
  const files = useFilesService();
  return useRefreshedValue(
    useCallback(async () => {
      const volumes = await files.listVolumes();
      const primaryVolume = volumes.find(({ isPrimary }) => isPrimary);
      const entries = primaryVolume ? await files.listDirectory(primaryVolume.path) : [];
      const shortcuts = SHORTCUTS.flatMap(({ name, icon }) =>
        entries
          .filter((entry) => entry.name === name && entry.kind === 'directory')
          .map(({ path }) => ({ name, icon, path })),
      );
      return { volumes, shortcuts };
    }, [files]),
  );
}

function StorageOverview() {
  const { t } = useTranslation('files');
  const router = useRouter();
  const { openDirectory } = useEntryNavigation();
  const { state, refresh } = useStorageOverview();
  if (state.status === 'loading') {
    return <SkeletonRows rowCount={5} />;
  }
  if (state.status === 'failed') {
    return <DirectoryError error={state.error} onRetry={refresh} />;
  }
  const { volumes, shortcuts } = state.value;
  return (
    <>
      {volumes.map((volume) => (
        <VolumeCard key={volume.path} volume={volume} onPress={() => openDirectory(volume.path)} />
      ))}
      {shortcuts.length > 0 && (
        <Section title={t('shortcuts.title')}>
          <ListGroup>
            {shortcuts.map(({ name, icon, path }) => (
              <ListRow
                key={name}
                leading={<IconTile icon={icon} tint="files" />}
                title={t(`shortcuts.${name}`)}
                hasChevron
                onPress={() => openDirectory(path)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      <ListGroup>
        <ListRow
          leading={<IconTile icon={BrushCleaning} tint="cleaner" />}
          title={t('cleaner.title')}
          subtitle={t('cleaner.subtitle')}
          hasChevron
          onPress={() => router.push('/cleaner')}
        />
      </ListGroup>
    </>
  );
}

export function VolumesScreen() {
  const { t } = useTranslation('files');
  return (
    <AllFilesGate title={t('title')} tool="files" permission={useFilesService().permission}>
      <Screen header={<NavigationHeader title={t('title')} />}>
        <StorageOverview />
      </Screen>
    </AllFilesGate>
  );
}
