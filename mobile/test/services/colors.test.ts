import { COLORS } from '@/theme/colors';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const levels = pair.map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

test.each(['light', 'dark'])('all %s text has a contrast of at least 4.5', (scheme) => {
  const colors = COLORS[scheme];
  const tones = Object.keys(colors.tint);
  const grounds = [colors.page, colors.bar, colors.card];
  const pairs = [
    ...['text', ...tones].flatMap((name) => grounds.map((ground) => [colors[name], ground])),
    ...tones.map((tone) => [colors[tone], colors.tint[tone]]),
    [colors.onAccent, colors.accent],
  ];

  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});
