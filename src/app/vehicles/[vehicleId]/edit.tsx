import { useLocalSearchParams } from 'expo-router';

import { EditVehicleScreen } from '../../../features/vehicles/screens/vehicle-editor-screen';

export default function EditVehicleRoute() {
  const { vehicleId } = useLocalSearchParams<{ vehicleId: string }>();
  return <EditVehicleScreen key={vehicleId} vehicleId={vehicleId} />;
}
