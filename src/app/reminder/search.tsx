export { SearchTasksScreen as default } from '../../features/reminders/screens/search-tasks-screen';
