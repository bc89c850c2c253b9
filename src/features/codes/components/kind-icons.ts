import Barcode from 'lucide-react-native/icons/barcode';
import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import Type from 'lucide-react-native/icons/type';
import UserRound from 'lucide-react-native/icons/user-round';
import Wifi from 'lucide-react-native/icons/wifi';

import type { IconComponent } from '../../../ui';
import type { PayloadKind } from '../domain/payload';

export const KIND_ICONS: Record<PayloadKind, IconComponent> = {
  url: Link,
  wifi: Wifi,
  contact: UserRound,
  phone: Phone,
  email: Mail,
  sms: MessageSquare,
  location: MapPin,
  otp: KeyRound,
  product: Barcode,
  text: Type,
};
