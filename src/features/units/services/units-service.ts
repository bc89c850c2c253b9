import { selectInPair } from '../../../lib/pairs/select-in-pair';
import type { Database, DocumentDefinition } from '../../../storage';
import {
  getUnitPair,
  unitSelectionSchema,
  type UnitPair,
  type UnitSelection,
} from '../domain/unit-selection';
import type { UnitCategory, UnitId } from '../domain/units';

const selectionDefinition: DocumentDefinition<UnitSelection> = {
  kind: 'document',
  name: 'unitSelection',
  schema: unitSelectionSchema,
  isBackedUp: true,
};

export const unitsStorage = [selectionDefinition];

export type UnitsService = ReturnType<typeof createUnitsService>;

export function createUnitsService({ database }: { database: Database }) {
  const selection = database.getDocument(selectionDefinition, { recentPairs: [] });

  function savePair(pair: UnitPair): void {
    const { recentPairs } = selection.getValue();
    const otherPairs = recentPairs.filter(({ category }) => category !== pair.category);
    selection.setValue({ recentPairs: [pair, ...otherPairs] });
  }

  return {
    selection,

    selectCategory(category: UnitCategory): void {
      savePair(getUnitPair(selection.getValue(), category));
    },

    /** `unitId` must belong to the selected category. */
    selectUnit(side: 'from' | 'to', unitId: UnitId): void {
      const { category, fromUnitId, toUnitId } = getUnitPair(selection.getValue());
      const { from, to } = selectInPair({ from: fromUnitId, to: toUnitId }, side, unitId);
      savePair({ category, fromUnitId: from, toUnitId: to });
    },
  };
}
