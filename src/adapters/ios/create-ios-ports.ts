import type { AppPorts } from '../../ports/app-ports';
import { createCorePorts } from '../core/create-core-ports';
import { createIosDeliveryPorts } from './create-ios-delivery-ports';
import { IosTimePicker } from './ios-time-picker';

export function createIosPorts(): AppPorts {
  return {
    ...createCorePorts('ios'),
    ...createIosDeliveryPorts(),
    TimePicker: IosTimePicker,
  };
}
