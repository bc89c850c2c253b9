export { HabitsScreen as default } from '../../features/habits/screens/habits-screen';
