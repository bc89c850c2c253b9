import Haze from 'lucide-react-native/icons/haze';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunDim from 'lucide-react-native/icons/sun-dim';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';

export const PRAYER_ICONS = {
  fajr: Sunrise,
  sunrise: Haze,
  dhuhr: Sun,
  asr: SunDim,
  maghrib: Sunset,
  isha: Moon,
};
