import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { type Ink, inkColour, useColours } from '../theme';
import { useGrowth } from './growth';

export type IconName = keyof typeof Ionicons.glyphMap;

const SIZES = { sm: 16, md: 20, lg: 24, xl: 32 } as const;
const MOST_GROWTH = 1.4;

interface Props {
  name: IconName;
  size?: keyof typeof SIZES;
  ink?: Ink;
}

/** Hidden from screen readers: the words beside it, or its control's label, carry the meaning. */
export function Icon({ name, size = 'md', ink = 'muted' }: Props): ReactElement {
  const colours = useColours();
  const points = Math.round(SIZES[size] * Math.min(useGrowth(), MOST_GROWTH));
  return <Ionicons aria-hidden name={name} size={points} color={inkColour(colours, ink)} />;
}
