import { createIosPorts } from '../src/adapters/ios/create-ios-ports';
import { registerApp } from '../src/bootstrap/register-app';
import { createFakeRatePorts } from './fakes/create-fake-rate-ports';

const ports = createIosPorts();
registerApp({ ...ports, ...createFakeRatePorts(ports) });
