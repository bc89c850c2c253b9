export { ToolsScreen as default } from '../../features/tools/screens/tools-screen';
