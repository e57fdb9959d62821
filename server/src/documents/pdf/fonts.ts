import { createRequire } from 'node:module';

import { type Font, openSync } from 'fontkit';

const INTER = 'inter/400Regular/Inter_400Regular.ttf';
const INTER_BOLD = 'inter/600SemiBold/Inter_600SemiBold.ttf';
const NOTO = 'noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf';
const NOTO_BOLD = 'noto-sans-sc/600SemiBold/NotoSansSC_600SemiBold.ttf';

const require = createRequire(import.meta.url);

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

function open(file: string): Font {
  return openSync(require.resolve(`@expo-google-fonts/${file}`)) as Font;
}

/**
 * A font whose digits all have one width. Asking for that in a style would turn off PDFKit's cache
 * of shaped words. It needs a name of its own, or PDFKit takes it for the plain font.
 */
function openTabular(file: string): Font {
  const font = open(file);
  const layout = font.layout.bind(font);
  return Object.defineProperties(font, {
    postscriptName: { value: `${font.postscriptName}-Tabular` },
    layout: { value: (text: string) => layout(text, ['tnum']) },
  });
}
