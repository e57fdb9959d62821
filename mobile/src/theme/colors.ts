export type Scheme = 'light' | 'dark';

export type Appearance = Scheme | 'system';

/** What a color says: each tone is a text color and the tint that it is readable on. */
export type Tone = 'accent' | 'good' | 'caution' | 'bad' | 'quiet';

export type TextColor = Tone | 'text' | 'onAccent';

export interface Colors extends Record<TextColor, string> {
  page: string;
  bar: string;
  card: string;
  border: string;
  scrim: string;
  knob: string;
  /** The lesser part of a chart, beside the accent. */
  faint: string;
  /** The ground of a lesser control on the accent. */
  veil: string;
  tint: Record<Tone, string>;
}

export const COLORS: Record<Scheme, Colors> = {
  light: {
    page: '#F4F6F9',
    bar: '#FFFFFF',
    card: '#FFFFFF',
    border: '#DCE1E9',
    scrim: '#080C1680',
    knob: '#FFFFFF',
    faint: '#A9B5C8',
    veil: '#FFFFFF33',
    text: '#0E1526',
    onAccent: '#FFFFFF',
    accent: '#1C56BE',
    good: '#157339',
    caution: '#9A4A08',
    bad: '#B42020',
    quiet: '#4B5B76',
    tint: {
      accent: '#EAF1FD',
      good: '#E1F7E9',
      caution: '#FEF2D5',
      bad: '#FDE7E7',
      quiet: '#E6EAF0',
    },
  },
  dark: {
    page: '#080C16',
    bar: '#0E1524',
    card: '#141D30',
    border: '#222E48',
    scrim: '#00000099',
    knob: '#FFFFFF',
    faint: '#4B5B76',
    veil: '#080C1626',
    text: '#F2F5F9',
    onAccent: '#080C16',
    accent: '#6AA9F7',
    good: '#55DC8A',
    caution: '#F7C04A',
    bad: '#F88585',
    quiet: '#9EACC1',
    tint: {
      accent: '#172A48',
      good: '#12301F',
      caution: '#352A10',
      bad: '#3A1A1D',
      quiet: '#1D2840',
    },
  },
};
