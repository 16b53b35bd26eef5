import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { type Ink, inkColour, useColours } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

const SIZES = { sm: 16, md: 20, lg: 24, xl: 32 } as const;

interface Props {
  name: IconName;
  size?: keyof typeof SIZES;
  ink?: Ink;
}

/** Hidden from screen readers: the words beside it, or its control's label, carry the meaning. */
export function Icon({ name, size = 'md', ink = 'muted' }: Props): ReactElement {
  const colours = useColours();
  return <Ionicons aria-hidden name={name} size={SIZES[size]} color={inkColour(colours, ink)} />;
}
