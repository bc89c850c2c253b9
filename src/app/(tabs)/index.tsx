export { RemindersScreen as default } from '../../features/reminders/screens/reminders-screen';
