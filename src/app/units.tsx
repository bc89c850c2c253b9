export { UnitsScreen as default } from '../features/units/screens/units-screen';
