import { useRouter } from 'expo-router';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Layers from 'lucide-react-native/icons/layers';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import PackageOpen from 'lucide-react-native/icons/package-open';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Footnote,
  IconTile,
  ListGroup,
  ListRow,
  NavigationHeader,
  Screen,
  Section,
} from '../../../ui';
import { useDescribeArchiveError } from '../hooks/use-describe-archive-error';
import { usePickArchive } from '../hooks/use-pick-archive';

const CAPABILITIES = [
  { name: 'formats', icon: FileArchive },
  { name: 'passwords', icon: LockKeyhole },
  { name: 'parts', icon: Layers },
] as const;

export function ArchivesScreen() {
  const { t } = useTranslation('archives');
  const router = useRouter();
  const describeError = useDescribeArchiveError();
  const { pickArchive, isPicking, failure } = usePickArchive('push');

  return (
    <Screen header={<NavigationHeader title={t('title')} />}>
      {failure && (
        <Banner tint="danger" title={t('failed.open')} message={describeError(failure.error)} />
      )}
      <ListGroup>
        <ListRow
          leading={<IconTile icon={PackageOpen} tint="archives" size={44} />}
          title={t('home.open')}
          subtitle={isPicking ? t('progress.preparing') : t('home.openHint')}
          hasChevron
          onPress={pickArchive}
        />
        <ListRow
          leading={<IconTile icon={PackagePlus} tint="archives" size={44} />}
          title={t('create.title')}
          subtitle={t('home.createHint')}
          hasChevron
          onPress={() => router.push('/archives/create')}
        />
      </ListGroup>
      <Section title={t('home.capabilities')}>
        <ListGroup>
          {CAPABILITIES.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`home.${name}.title`)}
              subtitle={t(`home.${name}.detail`)}
            />
          ))}
        </ListGroup>
        <Footnote>{t('home.privacy')}</Footnote>
      </Section>
    </Screen>
  );
}
