export { GoldScreen as default } from '../features/metals/screens/gold-screen';
