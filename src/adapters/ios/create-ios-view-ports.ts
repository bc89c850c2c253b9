import type { ViewPorts } from '../../ports/view-ports';
import { IosTimePicker } from './ios-time-picker';

export function createIosViewPorts(): ViewPorts {
  return { TimePicker: IosTimePicker };
}
