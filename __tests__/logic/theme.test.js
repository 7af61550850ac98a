import { palettes } from '@/constants/theme';

// axe cannot judge text on a gradient, so the palette itself is checked, by WCAG's formula.
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const level = parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const SIGNALS = ['accent', 'data', 'caution', 'danger'];
const GROUNDS = ['page', 'cardTop', 'cardBottom', 'sheet'];

const PAIRS = [
  ...['text', 'muted', ...SIGNALS].flatMap((ink) => GROUNDS.map((ground) => [ink, ground])),
  ...SIGNALS.flatMap((signal) => ['text', 'muted', signal].map((ink) => [ink, `${signal}Tint`])),
  ['onAccent', 'accent'],
  ['page', 'danger'],
];

test.each(Object.entries(palettes))('all text in %s has a contrast of 4.5', (_name, palette) => {
  const faint = PAIRS.filter((pair) => {
    const levels = pair.map((name) => luminance(palette[name]) + 0.05);
    return Math.max(...levels) / Math.min(...levels) < 4.5;
  });
  expect(faint).toEqual([]);
});
