import { useLocalSearchParams } from 'expo-router';

import { EditHabitScreen } from '../../features/habits/screens/habit-editor-screen';

export default function EditHabitRoute() {
  const { habitId } = useLocalSearchParams<{ habitId: string }>();
  return <EditHabitScreen key={habitId} habitId={habitId} />;
}
