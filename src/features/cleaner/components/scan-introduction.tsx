import BrushCleaning from 'lucide-react-native/icons/brush-cleaning';
import Files from 'lucide-react-native/icons/files';
import Film from 'lucide-react-native/icons/film';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, IconTile, ListGroup, ListRow, useFormatter } from '../../../ui';
import { LARGE_FILE_BYTES } from '../domain/classify-file';
import { CATEGORIES } from '../domain/scan-result';
import { TINT_BY_CATEGORY } from './category-tints';

const ICON_BY_CATEGORY = { junk: Trash, duplicates: Files, large: Film };

export function ScanIntroduction() {
  const { t } = useTranslation('cleaner');
  const size = useFormatter().formatByteSize(LARGE_FILE_BYTES);
  return (
    <>
      <View>
        <EmptyState
          icon={BrushCleaning}
          tint="cleaner"
          title={t('start.title')}
          message={t('start.message')}
        />
      </View>
      <ListGroup>
        {CATEGORIES.map((category) => (
          <ListRow
            key={category}
            leading={
              <IconTile icon={ICON_BY_CATEGORY[category]} tint={TINT_BY_CATEGORY[category]} />
            }
            title={t(`categories.${category}`)}
            subtitle={t(`start.${category}`, { size })}
          />
        ))}
      </ListGroup>
    </>
  );
}
