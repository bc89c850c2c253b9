import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_500Medium } from '@expo-google-fonts/ibm-plex-sans-arabic/500Medium';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { Asset } from 'expo-asset';

import { FONT_FAMILY } from '../../src/ui';

const FONT_MODULES_BY_WEIGHT = {
  400: IBMPlexSansArabic_400Regular,
  500: IBMPlexSansArabic_500Medium,
  600: IBMPlexSansArabic_600SemiBold,
};

/** Does for the browser what the expo-font config plugin does for a phone. */
export async function loadFonts(): Promise<void> {
  for (const [weight, fontModule] of Object.entries(FONT_MODULES_BY_WEIGHT)) {
    const source = `url("${Asset.fromModule(fontModule).uri}")`;
    document.fonts.add(await new FontFace(FONT_FAMILY, source, { weight }).load());
  }
}
