export { HistoryScreen as default } from '../../features/codes/screens/history-screen';
