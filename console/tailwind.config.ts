/** Turns core's tokens into classes: `bg-accent-tint`, `text-sky-text`, `rounded-card`, `text-title`. */
import { COLOURS, RADIUS, TYPE_SCALE } from '@hitohi/core/theme';
import { flattenObject, kebabCase, mapKeys, mapValues } from 'es-toolkit';
import type { Config } from 'tailwindcss';

const [light, dark] = [flattenObject(COLOURS.light), flattenObject(COLOURS.dark)];
const bothSchemes = mapValues(light, (colour, name) => `light-dark(${colour}, ${dark[name]})`);
const rem = (points: number) => `${points / 16}rem`;
/** Large text adds as much to a heading as to the body, so that a heading's words still fit. */
const beside = (body: number, points: number) =>
  points > body ? `calc(${rem(body)} + ${points - body}px)` : rem(points);

export default {
  theme: {
    colors: mapKeys(bothSchemes, (_, name) => kebabCase(name.replace('tones.', ''))),
    borderRadius: mapValues(RADIUS, (points) => `${points}px`),
    fontSize: mapValues(TYPE_SCALE, ({ fontSize, lineHeight }) => [
      beside(TYPE_SCALE.body.fontSize, fontSize),
      beside(TYPE_SCALE.body.lineHeight, lineHeight),
    ]),
    fontFamily: { sans: ['"M PLUS 1p"', 'sans-serif'] },
  },
} satisfies Config;
