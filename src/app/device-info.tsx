export { DeviceInfoScreen as default } from '../features/device-info/screens/device-info-screen';
