export { VehiclesScreen as default } from '../../features/vehicles/screens/vehicles-screen';
