import { useLocalSearchParams } from 'expo-router';

import { EditTaskScreen } from '../../features/reminders/screens/edit-task-screen';

export default function EditTaskRoute() {
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  return <EditTaskScreen key={taskId} taskId={taskId} />;
}
