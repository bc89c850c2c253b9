export { AlertEditorScreen as default } from '../../features/reminders/screens/alert-editor-screen';
