import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getBaseName, type FileFailure } from '../../lib/files';
import { isolateLeftToRight } from '../../lib/text';
import { RowLayout } from '../lists/row-layout';
import { Icon } from '../primitives/icon';
import { Text } from '../primitives/text';
import { SPACING } from '../theme/metrics';

/** A row that names a file and says why it was left as it was. */
export function FailureRow({ failure }: { failure: FileFailure }) {
  const { t } = useTranslation('files');
  return (
    <RowLayout minHeight={52} leading={<Icon icon={CircleAlert} tint="warning" />}>
      <Text variant="subhead" style={styles.message}>
        {t(`errors.${failure.reason}`, { name: isolateLeftToRight(getBaseName(failure.path)) })}
      </Text>
    </RowLayout>
  );
}

const styles = StyleSheet.create({ message: { flex: 1, paddingVertical: SPACING.md } });
