import type { ViewPorts } from '../../src/ports/view-ports';
import { createFakeCameraView } from './codes/fake-camera-view';
import type { FakePorts } from './create-fake-ports';
import { FakeTimePicker } from './fake-time-picker';

export function createFakeViewPorts(ports: FakePorts): ViewPorts {
  return { CameraView: createFakeCameraView(ports.camera), TimePicker: FakeTimePicker };
}
