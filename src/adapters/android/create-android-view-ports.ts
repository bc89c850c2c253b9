import type { ViewPorts } from '../../ports/view-ports';
import { AndroidTimePicker } from './android-time-picker';

export function createAndroidViewPorts(): ViewPorts {
  return { TimePicker: AndroidTimePicker };
}
