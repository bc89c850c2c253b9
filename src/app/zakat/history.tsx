export { ZakatHistoryScreen as default } from '../../features/zakat/screens/zakat-history-screen';
