export { DeliveryDiagnosticsScreen as default } from '../features/diagnostics/screens/delivery-diagnostics-screen';
