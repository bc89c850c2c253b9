export { CreatorScreen as default } from '../../features/codes/screens/creator-screen';
