export { AppPermissionsScreen as default } from '../features/installed-apps/screens/app-permissions-screen';
