import { createIosPorts } from '../src/adapters/ios/create-ios-ports';
import { registerApp } from '../src/bootstrap/register-app';

registerApp(createIosPorts());
