import { PrayerTimesScreen } from '../features/prayer/screens/prayer-times-screen';
import { AddPrayerAlertsButton } from '../features/reminders/components/add-prayer-alerts-button';

export default function PrayerTimesRoute() {
  return <PrayerTimesScreen footer={<AddPrayerAlertsButton />} />;
}
