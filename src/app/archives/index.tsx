export { ArchivesScreen as default } from '../../features/archives/screens/archives-screen';
