import Apple from 'lucide-react-native/icons/apple';
import Bike from 'lucide-react-native/icons/bike';
import BookOpen from 'lucide-react-native/icons/book-open';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import PenLine from 'lucide-react-native/icons/pen-line';
import Phone from 'lucide-react-native/icons/phone';
import Pill from 'lucide-react-native/icons/pill';
import Sprout from 'lucide-react-native/icons/sprout';

import type { IconComponent } from '../../../ui';
import type { HabitIconName } from '../domain/habit';

export const HABIT_ICONS: Record<HabitIconName, IconComponent> = {
  book: BookOpen,
  walk: Footprints,
  workout: Dumbbell,
  sleep: Moon,
  food: Apple,
  language: Languages,
  medicine: Pill,
  cycling: Bike,
  heart: Heart,
  plant: Sprout,
  writing: PenLine,
  call: Phone,
};
