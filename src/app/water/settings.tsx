export { WaterSettingsScreen as default } from '../../features/water/screens/water-settings-screen';
