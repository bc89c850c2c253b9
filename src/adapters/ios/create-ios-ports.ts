import type { AppPorts } from '../../ports/app-ports';
import { createCorePorts } from '../core/create-core-ports';
import { createIosDeliveryPorts } from './create-ios-delivery-ports';
import { createRatePorts } from '../rates/create-rate-ports';
import { createTonePorts } from '../tones/create-tone-ports';
import { createIosWidgetPorts } from './create-ios-widget-ports';
import { createIosCodePorts } from './create-ios-code-ports';
import { createIosFilePorts } from './create-ios-file-ports';
import { createIosArchivePorts } from './create-ios-archive-ports';
import { createIosDevicePorts } from './create-ios-device-ports';
import { createIosViewPorts } from './create-ios-view-ports';

export function createIosPorts(): AppPorts {
  return {
    ...createCorePorts('ios'),
    ...createIosDeliveryPorts(),
    ...createTonePorts(),
    ...createIosWidgetPorts(),
    ...createRatePorts(),
    ...createIosCodePorts(),
    ...createIosFilePorts(),
    ...createIosArchivePorts(),
    ...createIosDevicePorts(),
    ...createIosViewPorts(),
  };
}
