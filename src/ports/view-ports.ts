import type { CameraView } from './camera-view';
import type { TimePicker } from './time-picker';

/** Native views. Services never receive them, so services load without React Native. */
export interface ViewPorts {
  CameraView: CameraView;
  TimePicker: TimePicker;
}
