import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { clampNumber } from '../../../lib/numbers';
import {
  Footnote,
  IconButton,
  ListGroup,
  NavigationHeader,
  Screen,
  useRecords,
  useTrySave,
} from '../../../ui';
import { CATEGORY_ROW_HEIGHT, CategoryRow } from '../components/category-row';
import { CategorySheet } from '../components/category-sheet';
import type { Category } from '../domain/category';
import { useCategories } from '../hooks/use-categories';
import { useRemindersService } from '../hooks/use-reminders-service';

export function CategoriesScreen() {
  const { t } = useTranslation('reminders');
  const reminders = useRemindersService();
  const categories = useCategories();
  const tasks = useRecords(reminders.tasks);
  const trySave = useTrySave();
  const [sheet, setSheet] = useState<{ category: Category | null } | null>(null);
  const [drag, setDrag] = useState<{ index: number; distance: number } | null>(null);

  const countTasks = (category: Category | null) =>
    tasks.filter(({ categoryId }) => categoryId === category?.id).length;
  const getDropIndex = (index: number, distance: number) =>
    clampNumber(index + Math.round(distance / CATEGORY_ROW_HEIGHT), 0, categories.length - 1);

  function getOffsetY(index: number): number {
    if (drag === null) {
      return 0;
    }
    if (index === drag.index) {
      return drag.distance;
    }
    const dropIndex = getDropIndex(drag.index, drag.distance);
    const isPassedOver =
      index >= Math.min(drag.index, dropIndex) && index <= Math.max(drag.index, dropIndex);
    return isPassedOver ? Math.sign(drag.index - index) * CATEGORY_ROW_HEIGHT : 0;
  }

  const addButton = (
    <IconButton
      variant="primary"
      icon={Plus}
      label={t('categories.new')}
      onPress={() => setSheet({ category: null })}
    />
  );
  return (
    <Screen header={<NavigationHeader title={t('categories.title')} actions={addButton} />}>
      <ListGroup>
        {categories.map((category, index) => (
          <CategoryRow
            key={category.id}
            category={category}
            taskCount={countTasks(category)}
            offsetY={getOffsetY(index)}
            dragRole={drag === null ? 'none' : drag.index === index ? 'dragged' : 'displaced'}
            onPress={() => setSheet({ category })}
            onDrag={(distance) => setDrag({ index, distance })}
            onDrop={(distance) => {
              setDrag(null);
              trySave(() => reminders.moveCategory(index, getDropIndex(index, distance)));
            }}
          />
        ))}
      </ListGroup>
      <Footnote>{t('categories.hint')}</Footnote>
      {sheet && (
        <CategorySheet
          category={sheet.category}
          taskCount={countTasks(sheet.category)}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
