export type Scheme = 'light' | 'dark';

export const ACCENTS = {
  coral: { light: '#BB3A28', dark: '#FF8A73' },
  green: { light: '#1F7444', dark: '#68CE91' },
  blue: { light: '#1F62C2', dark: '#82B4FF' },
  purple: { light: '#7443C4', dark: '#BFA0FF' },
} as const;

export type Accent = keyof typeof ACCENTS;

const SURFACES = {
  light: {
    paper: '#F0F3EC',
    slip: '#FCFDFA',
    pressed: '#E6EBE1',
    raised: '#FCFDFA',
    well: '#E6EBE1',
    marker: '#F8E58C',
    rule: '#CDD6C9',
    gridLine: '#DDE5D9',
    scrim: '#11161366',
  },
  dark: {
    paper: '#111613',
    slip: '#1A211C',
    pressed: '#252E27',
    raised: '#3A473E',
    well: '#0B0F0C',
    marker: '#5E5114',
    rule: '#2F3A32',
    gridLine: '#1A221D',
    scrim: '#000000A6',
  },
} as const;

const INKS = {
  light: {
    ink: '#18211B',
    pencil: '#56645A',
    danger: '#B3261E',
    vermilion: '#B23A12',
    amber: '#855700',
    teal: '#0A6B6B',
    blue: '#1F5CB3',
    rose: '#AD2A62',
    violet: '#6844B6',
    green: '#356C1B',
  },
  dark: {
    ink: '#E7EDE6',
    pencil: '#9BAA9E',
    danger: '#FF9A8F',
    vermilion: '#FF9D75',
    amber: '#EDBD5A',
    teal: '#62D0C7',
    blue: '#8CB9FF',
    rose: '#FF9AC0',
    violet: '#BDA7FF',
    green: '#9DD47B',
  },
} as const;

/** A colour for text and icons, legible on paper, on a slip and on its own wash. */
export type Ink = keyof (typeof INKS)[Scheme] | 'accent';
type Surface = keyof (typeof SURFACES)[Scheme];
export type ColorName = Ink | Surface;

export interface Theme {
  colors: Record<ColorName, string>;
  /** Each ink thinned with the slip's colour: the ground of a badge or a notice. */
  washes: Record<Ink, string>;
  /** Every theme's accent, for choosing between them. */
  swatches: Record<Accent, string>;
}

const WASH_STRENGTH = { light: 0.085, dark: 0.13 } as const;

function mix(ground: string, ink: string, strength: number): string {
  const channels = [1, 3, 5].map((at) => {
    const read = (hex: string): number => parseInt(hex.slice(at, at + 2), 16);
    const value = Math.round(read(ground) * (1 - strength) + read(ink) * strength);
    return value.toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

export function buildTheme(accent: Accent, scheme: Scheme): Theme {
  const inks = { ...INKS[scheme], accent: ACCENTS[accent][scheme] };
  const washes = Object.entries(inks).map(([name, ink]) => [
    name,
    mix(SURFACES[scheme].slip, ink, WASH_STRENGTH[scheme]),
  ]);
  const swatches = Object.entries(ACCENTS).map(([name, shades]) => [name, shades[scheme]]);
  return {
    colors: { ...SURFACES[scheme], ...inks },
    washes: Object.fromEntries(washes),
    swatches: Object.fromEntries(swatches),
  };
}
