import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addTotals, sumFileSizes, ZERO_TOTALS, type FileTotals } from '../../../lib/files';
import { toggleMember } from '../../../lib/sets/toggle-member';
import type { FileEntry } from '../../../ports/file-system';
import { useShowToast } from '../../../ui';
import {
  CATEGORIES,
  getDefaultSelection,
  listCategoryFiles,
  listRemovableFiles,
  listRetainedCopies,
  type Category,
  type ScanResult,
} from '../domain/scan-result';

export interface CategorySummary {
  selected: FileTotals;
  removable: FileTotals;
}

function summarizeSelection(result: ScanResult, selectedPaths: ReadonlySet<string>) {
  function summarizeCategory(category: Category): CategorySummary {
    const files = listCategoryFiles(result, category);
    return {
      selected: sumFileSizes(files.filter(({ path }) => selectedPaths.has(path))),
      removable: sumFileSizes(listRemovableFiles(result, category, selectedPaths)),
    };
  }
  return {
    junk: summarizeCategory('junk'),
    duplicates: summarizeCategory('duplicates'),
    large: summarizeCategory('large'),
  };
}

/** The selection never holds every copy of a duplicate. */
export function useReviewSelection(result: ScanResult) {
  const { t } = useTranslation('cleaner');
  const showToast = useShowToast();
  const [selectedPaths, setSelectedPaths] = useState(() => getDefaultSelection(result));

  // The progress of a deletion re-renders ten times a second.
  const summaries = useMemo(
    () => summarizeSelection(result, selectedPaths),
    [result, selectedPaths],
  );

  function toggleFile({ path }: FileEntry, copies?: FileEntry[]) {
    const newPaths = toggleMember(selectedPaths, path);
    if (copies !== undefined && listRetainedCopies(copies, newPaths).length === 0) {
      showToast({ icon: CircleAlert, message: t('keepOneCopy') });
    } else {
      setSelectedPaths(newPaths);
    }
  }

  function toggleCategory(category: Category) {
    const { selected, removable } = summaries[category];
    const newPaths = new Set(selectedPaths);
    listCategoryFiles(result, category).forEach(({ path }) => newPaths.delete(path));
    if (selected.fileCount < removable.fileCount) {
      listRemovableFiles(result, category, selectedPaths).forEach(({ path }) => newPaths.add(path));
    }
    setSelectedPaths(newPaths);
  }

  const total = CATEGORIES.map((category) => summaries[category].selected).reduce(
    addTotals,
    ZERO_TOTALS,
  );
  return { selectedPaths, summaries, total, toggleFile, toggleCategory };
}
