export { CategoriesScreen as default } from '../features/reminders/screens/categories-screen';
