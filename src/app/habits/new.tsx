export { NewHabitScreen as default } from '../../features/habits/screens/habit-editor-screen';
