export { ScannerScreen as default } from '../../features/codes/screens/scanner-screen';
