import { createAndroidPorts } from '../src/adapters/android/create-android-ports';
import { registerApp } from '../src/bootstrap/register-app';

registerApp(createAndroidPorts());
