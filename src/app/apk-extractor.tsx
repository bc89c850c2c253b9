export { ApkExtractorScreen as default } from '../features/installed-apps/screens/apk-extractor-screen';
