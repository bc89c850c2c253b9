export { WaterScreen as default } from '../../features/water/screens/water-screen';
