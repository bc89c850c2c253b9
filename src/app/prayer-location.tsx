export { PrayerLocationScreen as default } from '../features/prayer/screens/prayer-location-screen';
