import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../controls/button';
import { EmptyState } from '../feedback/empty-state';
import { SearchField } from '../fields/search-field';
import { GroupedList, type ListSection } from '../lists/grouped-list';
import { SelectionRow } from '../lists/list-row';
import { Column, Row } from '../primitives/layout';
import { SPACING } from '../theme/metrics';
import { BottomSheet } from './bottom-sheet';

export interface SearchOption {
  value: string;
  label: string;
  detail: string;
}

interface SearchSheetProps {
  title: string;
  searchLabel: string;
  listSections: (query: string) => ListSection<SearchOption>[];
  selectedValues: readonly string[];
  /** Shows checkboxes and stays open after `onSelect`. */
  isMultiple?: boolean;
  onSelect: (value: string) => void;
  onClose: () => void;
}

/** A choice from a list that is too long for an `OptionSheet`. */
export function SearchSheet({ title, isMultiple, onSelect, onClose, ...props }: SearchSheetProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <BottomSheet title={title} isScrollable={false} onClose={onClose}>
      <Row style={styles.search}>
        <Column isFlexible>
          <SearchField label={props.searchLabel} query={query} onChangeQuery={setQuery} />
        </Column>
        {isMultiple && <Button size="small" label={t('done')} onPress={onClose} />}
      </Row>
      <View style={styles.list}>
        <GroupedList
          sections={props.listSections(query)}
          getItemKey={({ value }) => value}
          renderItem={({ value, label, detail }) => (
            <View style={styles.row}>
              <SelectionRow
                shape={isMultiple ? 'checkbox' : 'radio'}
                title={label}
                value={detail}
                isSelected={props.selectedValues.includes(value)}
                onPress={() => {
                  if (!isMultiple) {
                    onClose();
                  }
                  onSelect(value);
                }}
              />
            </View>
          )}
          ListEmptyComponent={<EmptyState icon={SearchX} title={t('noSearchResults', { query })} />}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  list: { flex: 1 },
  row: { marginHorizontal: -SPACING.md },
});
