export interface Palette {
  land: string;
  water: string;
  nationalRail: string;
  /** Taken in turn, only to tell crossing lines apart: they are not the operators' colours. */
  localRails: readonly string[];
  station: string;
  stationDot: string;
  municipality: string;
}

/** Quiet enough that the pins are the only strong colour on the map. */
export const PALETTES: Record<'light' | 'dark', Palette> = {
  light: {
    land: '#f4f3ee',
    water: '#b9dbee',
    nationalRail: '#adb4c1',
    localRails: ['#dfb9c4', '#b5cfbd', '#c3bde0', '#e2cda6', '#afcde0'],
    station: '#4b5363',
    stationDot: '#ffffff',
    municipality: '#75674f',
  },
  dark: {
    land: '#1b202a',
    water: '#0d1a2b',
    nationalRail: '#465063',
    localRails: ['#553d4a', '#37503f', '#454268', '#564b34', '#324d63'],
    station: '#aab2c0',
    stationDot: '#1b202a',
    municipality: '#c2b394',
  },
};
