import type { ViewPorts } from '../../src/ports/view-ports';
import type { FakePorts } from './create-fake-ports';
import { FakeTimePicker } from './fake-time-picker';

export function createFakeViewPorts(_ports: FakePorts): ViewPorts {
  return { TimePicker: FakeTimePicker };
}
