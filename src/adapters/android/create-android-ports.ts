import type { AppPorts } from '../../ports/app-ports';
import { createCorePorts } from '../core/create-core-ports';
import { createAndroidDeliveryPorts } from './create-android-delivery-ports';
import { createRatePorts } from '../rates/create-rate-ports';
import { createTonePorts } from '../tones/create-tone-ports';
import { createAndroidWidgetPorts } from './create-android-widget-ports';
import { createAndroidCodePorts } from './create-android-code-ports';
import { createAndroidFilePorts } from './create-android-file-ports';
import { createAndroidArchivePorts } from './create-android-archive-ports';
import { createAndroidDevicePorts } from './create-android-device-ports';
import { createAndroidViewPorts } from './create-android-view-ports';

export function createAndroidPorts(): AppPorts {
  return {
    ...createCorePorts('android'),
    ...createAndroidDeliveryPorts(),
    ...createTonePorts(),
    ...createAndroidWidgetPorts(),
    ...createRatePorts(),
    ...createAndroidCodePorts(),
    ...createAndroidFilePorts(),
    ...createAndroidArchivePorts(),
    ...createAndroidDevicePorts(),
    ...createAndroidViewPorts(),
  };
}
