import { useState } from 'react';

import type { LocalTime } from '../../lib/calendar';
import { useFormatter, useUiPorts } from '../hooks';
import type { IconComponent } from '../primitives/icon';
import { ListRow } from './list-row';

interface TimeRowProps {
  title: string;
  time: LocalTime;
  onChange: (time: LocalTime) => void;
  icon?: IconComponent;
}

/** A row that shows a time of day, and opens the platform's picker to change it. */
export function TimeRow({ title, time, onChange, icon }: TimeRowProps) {
  const { TimePicker } = useUiPorts();
  const formatter = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={formatter.formatTime(time)}
        hasChevron
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TimePicker
          title={title}
          initialTime={time}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={(newTime) => {
            setIsPickerOpen(false);
            onChange(newTime);
          }}
        />
      )}
    </>
  );
}
