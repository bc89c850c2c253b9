import { useLocalSearchParams } from 'expo-router';

import { CreateZipScreen } from '../../features/archives/screens/create-zip-screen';

export default function CreateZipRoute() {
  const { paths, directory } = useLocalSearchParams<{ paths?: string; directory?: string }>();
  return <CreateZipScreen pathsJson={paths} outputDirectory={directory} />;
}
