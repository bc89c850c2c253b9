import { useState } from 'react';

import { MissingVehicle } from '../components/missing-vehicle';
import { VehicleEditor } from '../components/vehicle-editor';
import { useVehiclesService } from '../hooks/use-vehicles-service';

export function NewVehicleScreen() {
  return <VehicleEditor vehicle={null} />;
}

export function EditVehicleScreen({ vehicleId }: { vehicleId: string }) {
  const { vehicles } = useVehiclesService();
  const [vehicle] = useState(() => vehicles.getRecord(vehicleId));
  return vehicle === undefined ? <MissingVehicle /> : <VehicleEditor vehicle={vehicle} />;
}
