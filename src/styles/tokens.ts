export interface Palette {
  primary: string;
  /** Text and icons on `primary`, where white would be under 2:1. */
  onPrimary: string;
  secondary: string;
  /** Teal that holds 4.5:1 at small sizes. */
  accentText: string;
  background: string;
  surface: string;
  /** Controls that float over the 3D view. */
  floating: string;
  /** Their outline, which parts a dark control from dark terrain. */
  floatingEdge: string;
  text: string;
  textSecondary: string;
  border: string;
  danger: string;
  /** Red that holds 4.5:1 on the background. */
  dangerText: string;
  success: string;
  warning: string;
  idle: string;
}

export const dayPalette: Palette = {
  primary: '#40E0D0',
  onPrimary: '#111827',
  secondary: '#008B8B',
  accentText: '#006D6D',
  background: '#FFFFFF',
  surface: '#F8F9FA',
  floating: 'rgba(255, 255, 255, 0.95)',
  floatingEdge: 'rgba(8, 20, 36, 0.06)',
  text: '#111827',
  textSecondary: '#666666',
  border: '#D3D3D3',
  danger: '#DC143C',
  dangerText: '#C81236',
  success: '#28A745',
  warning: '#D97706',
  idle: '#8A8F98',
};

export const nightPalette: Palette = {
  ...dayPalette,
  secondary: '#00A3A3',
  accentText: '#40E0D0',
  background: '#101214',
  surface: '#1A1F23',
  floating: 'rgba(26, 31, 35, 0.95)',
  floatingEdge: 'rgba(255, 255, 255, 0.14)',
  text: '#F9FAFB',
  textSecondary: '#E5E7EB',
  border: '#2B3137',
  dangerText: '#FF7A90',
};

export const HEADING_FONT = 'Comfortaa-Bold';

export const textSize = {
  small: 12,
  label: 14,
  body: 16,
  title: 24,
  display: 28,
} as const;

/** `gutter` lies between floating controls, and between them and the edge. */
export const space = { s: 8, gutter: 12, m: 16, l: 24, xl: 32 } as const;

export const radius = { control: 12, card: 16, pill: 999 } as const;

export const MIN_TOUCH_PT = 44;

/** The drawn scene that stands in until there is terrain to show. Ridges run from far to near. */
export const skies = {
  day: {
    zenith: '#173F86',
    deep: '#3170C2',
    high: '#5F9FDD',
    horizon: '#DCE9F2',
    snow: '#F4F6F9',
    ridges: ['#8FB2DA', '#5C8DB5', '#2C7189', '#0B5258'],
  },
  dusk: {
    zenith: '#111838',
    deep: '#2C3B78',
    high: '#6A6CA8',
    horizon: '#F0B4AC',
    snow: '#FBD5C8',
    ridges: ['#7F7AA8', '#525C8C', '#2C4060', '#13262F'],
  },
} as const;
