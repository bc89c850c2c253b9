import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  BottomSheet,
  Button,
  SelectionRow,
  SheetRows,
  SPACING,
  SwitchRow,
  useObservableValue,
  useTrySave,
} from '../../../ui';
import { SORT_ORDERS, type ListingOptions } from '../domain/listing-options';
import { useFilesService } from '../hooks/use-files-service';

export function SortButton() {
  const { t } = useTranslation('files');
  const { listingOptions } = useFilesService();
  const options = useObservableValue(listingOptions);
  const trySave = useTrySave();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t(`sort.${options.sortOrder}`);

  function updateOptions(changes: Partial<ListingOptions>) {
    setIsSheetOpen(false);
    trySave(() => listingOptions.setValue({ ...options, ...changes }));
  }

  return (
    <>
      <Button
        size="small"
        variant="plain"
        icon={ArrowDownWideNarrow}
        label={label}
        accessibilityLabel={t('sort.button', { order: label })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      />
      {isSheetOpen && (
        <BottomSheet title={t('sort.title')} onClose={() => setIsSheetOpen(false)}>
          <SheetRows>
            {SORT_ORDERS.map((sortOrder) => (
              <SelectionRow
                key={sortOrder}
                shape="radio"
                title={t(`sort.${sortOrder}`)}
                isSelected={sortOrder === options.sortOrder}
                onPress={() => updateOptions({ sortOrder })}
              />
            ))}
            <SwitchRow
              icon={EyeOff}
              title={t('sort.showHidden')}
              isOn={options.showsHiddenEntries}
              onChange={(showsHiddenEntries) => updateOptions({ showsHiddenEntries })}
            />
          </SheetRows>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: 0, gap: SPACING.xs } });
