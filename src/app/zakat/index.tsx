export { ZakatScreen as default } from '../../features/zakat/screens/zakat-screen';
