import { createAndroidPorts } from '../src/adapters/android/create-android-ports';
import { registerApp } from '../src/bootstrap/register-app';
import { createFakeRatePorts } from './fakes/create-fake-rate-ports';

const ports = createAndroidPorts();
registerApp({ ...ports, ...createFakeRatePorts(ports) });
