import type { AppPorts } from '../../ports/app-ports';
import { createCorePorts } from '../core/create-core-ports';
import { AndroidTimePicker } from './android-time-picker';
import { createAndroidDeliveryPorts } from './create-android-delivery-ports';

export function createAndroidPorts(): AppPorts {
  return {
    ...createCorePorts('android'),
    ...createAndroidDeliveryPorts(),
    TimePicker: AndroidTimePicker,
  };
}
