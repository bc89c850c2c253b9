import { CleanerScreen } from '../features/cleaner/screens/cleaner-screen';

export default function CleanerRoute() {
  return <CleanerScreen />;
}
