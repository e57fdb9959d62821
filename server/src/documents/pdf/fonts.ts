import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { create, type Font } from 'fontkit';

const require = createRequire(import.meta.url);
const INTER = require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
const INTER_BOLD = require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
const NOTO =
  require.resolve('@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf');
const NOTO_BOLD =
  require.resolve('@expo-google-fonts/noto-sans-sc/600SemiBold/NotoSansSC_600SemiBold.ttf');

// These two take most of the time to shape a word. One turns `->` into an arrow, and the other
// joins accents to letters, which stored text has had done.
const TEXT_FEATURES = { calt: false, ccmp: false };

/** Opened once, because reading a font's tables takes longer than drawing a short invoice. */
export const FONTS = {
  text: { normal: open(INTER), bold: open(INTER_BOLD) },
  figures: { normal: openTabular(INTER), bold: openTabular(INTER_BOLD) },
  fallback: { normal: open(NOTO), bold: open(NOTO_BOLD) },
};

/** The font that has this character, if any does. */
export function fontFor(character: string): 'text' | 'fallback' | undefined {
  const codePoint = character.codePointAt(0) ?? 0;
  const choices = ['text', 'fallback'] as const;
  return choices.find((name) => FONTS[name].normal.hasGlyphForCodePoint(codePoint));
}

/** Features are set on the font, because in a style they turn off PDFKit's cache of shaped words. */
function open(file: string, features: Record<string, boolean> = TEXT_FEATURES): Font {
  const font = create(readFileSync(file)) as Font;
  const layout = font.layout.bind(font);
  font.layout = (text) => layout(text, { ...features });
  return font;
}

/** Digits of one width. Without a name of its own, PDFKit would take it for the plain font. */
function openTabular(file: string): Font {
  const font = open(file, { ...TEXT_FEATURES, tnum: true, kern: false, mark: false, mkmk: false });
  return Object.defineProperty(font, 'postscriptName', { value: `${font.postscriptName}-Tabular` });
}
