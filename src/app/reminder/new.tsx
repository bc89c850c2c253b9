import { useLocalSearchParams } from 'expo-router';

import { NewTaskScreen } from '../../features/reminders/screens/new-task-screen';

export default function NewTaskRoute() {
  const { template } = useLocalSearchParams<{ template?: string }>();
  return <NewTaskScreen template={template} />;
}
