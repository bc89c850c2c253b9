export { NewVehicleScreen as default } from '../../features/vehicles/screens/vehicle-editor-screen';
