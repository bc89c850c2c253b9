import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '../lists/list-group';
import { SelectionRow } from '../lists/list-row';
import { SPACING } from '../theme/metrics';
import { BottomSheet } from './bottom-sheet';

/** A `ListGroup` whose rows align with the title of the `BottomSheet` around it. */
export function SheetRows({ children }: { children: ReactNode }) {
  return (
    <View style={styles.rows}>
      <ListGroup>{children}</ListGroup>
    </View>
  );
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly { value: Value; label: string; subtitle?: string; trailing?: ReactNode }[];
  value: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A single choice that closes the sheet. */
export function OptionSheet<Value>({
  title,
  options,
  onSelect,
  onClose,
  ...props
}: OptionSheetProps<Value>) {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <SheetRows>
        {options.map(({ value, label, subtitle, trailing }) => (
          <SelectionRow
            key={String(value)}
            shape="radio"
            title={label}
            subtitle={subtitle}
            trailing={trailing}
            isSelected={value === props.value}
            onPress={() => {
              onClose();
              onSelect(value);
            }}
          />
        ))}
      </SheetRows>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACING.lg } });
