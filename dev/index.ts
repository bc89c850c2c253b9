import '@expo/metro-runtime';

import { mountPhoneFrame, needsPhoneFrame } from './preview/phone-frame';
import { startPreview } from './preview/start-preview';

if (needsPhoneFrame()) {
  mountPhoneFrame();
} else {
  void startPreview();
}
