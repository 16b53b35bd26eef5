/** Turns core's tokens into classes: `bg-accent-tint`, `text-sky-text`, `rounded-card`, `text-title`. */
import { COLOURS, RADIUS, TYPE_SCALE } from '@hitohi/core/theme';
import { flattenObject, kebabCase, mapKeys, mapValues } from 'es-toolkit';
import type { Config } from 'tailwindcss';

const [light, dark] = [flattenObject(COLOURS.light), flattenObject(COLOURS.dark)];
const bothSchemes = mapValues(light, (colour, name) => `light-dark(${colour}, ${dark[name]})`);
const rem = (points: number) => `${points / 16}rem`;

export default {
  theme: {
    colors: mapKeys(bothSchemes, (_, name) => kebabCase(name.replace('tones.', ''))),
    borderRadius: mapValues(RADIUS, rem),
    fontSize: mapValues(TYPE_SCALE, ({ fontSize, lineHeight }) => [rem(fontSize), rem(lineHeight)]),
    fontFamily: { sans: ['"M PLUS 1p"', 'sans-serif'] },
  },
} satisfies Config;
