import { useLocalSearchParams } from 'expo-router';

import { TaskHistoryScreen } from '../../features/reminders/screens/task-history-screen';

export default function TaskHistoryRoute() {
  const { taskId = '' } = useLocalSearchParams<{ taskId?: string }>();
  return <TaskHistoryScreen taskId={taskId} />;
}
