import type { ViewPorts } from '../../ports/view-ports';
import { ExpoCameraView } from '../codes/expo-camera-view';
import { AndroidTimePicker } from './android-time-picker';

export function createAndroidViewPorts(): ViewPorts {
  return { CameraView: ExpoCameraView, TimePicker: AndroidTimePicker };
}
