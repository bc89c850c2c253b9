import { useLocalSearchParams } from 'expo-router';

import { ServiceEditorScreen } from '../../../features/vehicles/screens/service-editor-screen';

export default function ServiceEditorRoute() {
  const { vehicleId, recordId } = useLocalSearchParams<{ vehicleId: string; recordId?: string }>();
  return (
    <ServiceEditorScreen key={recordId ?? vehicleId} vehicleId={vehicleId} recordId={recordId} />
  );
}
