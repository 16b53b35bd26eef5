import { expect, it } from 'vitest';
import { COLOURS } from './theme';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const levels = pair.map((hex) => luminance(hex) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

it.each(Object.entries(COLOURS))('keeps a contrast of 4.5 for all text in %s', (_, colours) => {
  const inks = [colours.text, colours.muted, colours.accent, colours.danger];
  const pairs = [
    ...[colours.page, colours.surface, colours.accentTint].flatMap((ground) =>
      inks.map((ink) => [ink, ground]),
    ),
    ...Object.values(colours.tones).map((tone) => [tone.text, tone.fill]),
    [colours.onAccent, colours.accent],
    [colours.onDanger, colours.danger],
    [colours.onInverse, colours.inverse],
  ];
  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});
