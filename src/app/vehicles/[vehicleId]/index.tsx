import { useLocalSearchParams } from 'expo-router';

import { VehicleScreen } from '../../../features/vehicles/screens/vehicle-screen';

export default function VehicleRoute() {
  const { vehicleId } = useLocalSearchParams<{ vehicleId: string }>();
  return <VehicleScreen key={vehicleId} vehicleId={vehicleId} />;
}
