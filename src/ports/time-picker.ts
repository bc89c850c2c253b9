import type { ComponentType } from 'react';

import type { LocalTime } from '../lib/calendar';

export interface TimePickerProps {
  title: string;
  initialTime: LocalTime;
  onConfirm: (time: LocalTime) => void;
  onCancel: () => void;
}

/** A modal time picker that is open for as long as it is mounted. */
export type TimePicker = ComponentType<TimePickerProps>;
