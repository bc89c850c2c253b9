import { VolumesScreen } from '../../features/files/screens/volumes-screen';

export default function FilesRoute() {
  return <VolumesScreen />;
}
