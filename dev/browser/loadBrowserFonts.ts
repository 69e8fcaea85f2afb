import { Mulish_400Regular } from '@expo-google-fonts/mulish/400Regular';
import { Mulish_600SemiBold } from '@expo-google-fonts/mulish/600SemiBold';
import { Mulish_700Bold } from '@expo-google-fonts/mulish/700Bold';
import { Mulish_800ExtraBold } from '@expo-google-fonts/mulish/800ExtraBold';
import { Asset } from 'expo-asset';

import { FONT_FAMILY } from '@/lib/theme';

const FONT_FILES_BY_WEIGHT = {
  400: Mulish_400Regular,
  600: Mulish_600SemiBold,
  700: Mulish_700Bold,
  800: Mulish_800ExtraBold,
};

/** Registers the font family that app.json embeds in a native build. */
export function loadBrowserFonts(): void {
  // The language selects Japanese glyph forms, not Chinese ones, from the system's fallback font.
  document.documentElement.lang = 'ja';
  for (const [weight, file] of Object.entries(FONT_FILES_BY_WEIGHT)) {
    const fontFace = new FontFace(FONT_FAMILY, `url("${Asset.fromModule(file).uri}")`, { weight });
    document.fonts.add(fontFace);
    void fontFace.load();
  }
}
