import type { Localizer } from '../../../i18n';
import type { IdGenerator } from '../../../ports/id-generator';
import type { Database } from '../../../storage';
import { BUILT_IN_CATEGORIES, GENERAL_CATEGORY_ID, type Category } from '../domain/category';
import { categoriesDefinition, tasksDefinition } from './reminders-storage';

interface CategoryDependencies {
  database: Database;
  idGenerator: IdGenerator;
  localizer: Localizer;
}

export function createCategoryService({ database, idGenerator, localizer }: CategoryDependencies) {
  const t = localizer.i18n.getFixedT(null, 'reminders');
  const categories = database.getCollection(categoriesDefinition);
  const tasks = database.getCollection(tasksDefinition);

  /** General cannot be deleted, so it is missing only on first run or in an edited backup. */
  function addBuiltInCategories(): void {
    if (categories.getRecord(GENERAL_CATEGORY_ID) === undefined) {
      const missingCategories = BUILT_IN_CATEGORIES.filter(({ id }) => !categories.getRecord(id));
      database.runTransaction(() => missingCategories.forEach(categories.putRecord));
    }
  }

  function listCategories(): Category[] {
    return [...categories.listRecords()].sort((first, second) => first.order - second.order);
  }

  function getCategoryName(category: Category): string {
    const builtIn = BUILT_IN_CATEGORIES.find(({ id }) => id === category.id);
    return category.name === '' && builtIn ? t(`categories.builtIn.${builtIn.id}`) : category.name;
  }

  addBuiltInCategories();
  categories.subscribe(addBuiltInCategories);

  return {
    categories,
    listCategories,
    getCategoryName,

    /** Creates a category when `categoryId` is null. */
    saveCategory(categoryId: string | null, fields: Pick<Category, 'name' | 'color'>): void {
      const category = categoryId === null ? undefined : categories.getRecord(categoryId);
      if (category === undefined) {
        const order = (listCategories().at(-1)?.order ?? 0) + 1;
        categories.putRecord({ id: idGenerator.createId(), ...fields, order });
        return;
      }
      const name = fields.name === getCategoryName(category) ? category.name : fields.name;
      categories.putRecord({ ...category, name, color: fields.color });
    },

    moveCategory(fromIndex: number, toIndex: number): void {
      const orderedCategories = listCategories();
      orderedCategories.splice(toIndex, 0, ...orderedCategories.splice(fromIndex, 1));
      database.runTransaction(() =>
        orderedCategories.forEach((category, order) =>
          categories.putRecord({ ...category, order }),
        ),
      );
    },

    /** Moves the category's tasks to General, and returns a function that undoes both changes. */
    deleteCategory(categoryId: string): () => void {
      if (categoryId === GENERAL_CATEGORY_ID) {
        throw new RangeError(`categoryId must not be "${GENERAL_CATEGORY_ID}"`);
      }
      const movedTasks = tasks.listRecords().filter((task) => task.categoryId === categoryId);
      const moveTasks = (targetId: string) => {
        for (const task of movedTasks.map(({ id }) => tasks.getRecord(id))) {
          if (task !== undefined) {
            tasks.putRecord({ ...task, categoryId: targetId });
          }
        }
      };
      const deletedRows = database.runTransaction(() => {
        moveTasks(GENERAL_CATEGORY_ID);
        return categories.deleteRecord(categoryId);
      });
      return () =>
        database.runTransaction(() => {
          database.restoreRows(deletedRows);
          moveTasks(categoryId);
        });
    },
  };
}
