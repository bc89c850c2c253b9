import { useState, type ComponentProps, type ReactNode } from 'react';

import { ListRow } from '../lists/list-row';
import type { IconComponent } from '../primitives/icon';
import { OptionSheet } from './option-sheet';

type OptionRowProps<Value> = Omit<ComponentProps<typeof OptionSheet<Value>>, 'onClose'> & {
  icon?: IconComponent;
  trailing?: ReactNode;
};

/** A row that shows the selected option, and opens an `OptionSheet` to change it. */
export function OptionRow<Value>({ icon, trailing, ...sheetProps }: OptionRowProps<Value>) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { title, options, value } = sheetProps;
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        trailing={trailing}
        value={options.find((option) => option.value === value)?.label}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <OptionSheet {...sheetProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
