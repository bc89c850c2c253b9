import type { ViewPorts } from '../../ports/view-ports';
import { ExpoCameraView } from '../codes/expo-camera-view';
import { IosTimePicker } from './ios-time-picker';

export function createIosViewPorts(): ViewPorts {
  return { CameraView: ExpoCameraView, TimePicker: IosTimePicker };
}
