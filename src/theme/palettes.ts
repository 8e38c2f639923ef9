/** Text and its ground, for each meaning that a status can have. */
export type Tone = 'good' | 'waiting' | 'neutral' | 'bad' | 'plain' | 'accent';

const light = {
  page: '#F7FAF8',
  card: '#FFFFFF',
  hairline: '#E5E7EB',
  outline: '#8A949F',
  soft: '#E5F8F5',
  text: '#111827',
  muted: '#5B6472',
  /** Green for text and icons. */
  accent: '#0F7A3D',
  /** Green behind `onSolid`. */
  solid: '#0F7A3D',
  alarm: '#BA1A1A',
  onSolid: '#FFFFFF',
  charcoal: '#1C1C1E',
  scrim: '#04140D99',
  tones: {
    good: { ink: '#166534', ground: '#DCFCE7' },
    waiting: { ink: '#8A6417', ground: '#FBF2DE' },
    neutral: { ink: '#1E40AF', ground: '#DBEAFE' },
    bad: { ink: '#BA1A1A', ground: '#FEE2E2' },
    plain: { ink: '#5B6472', ground: '#EEF1F0' },
    accent: { ink: '#0F7A3D', ground: '#E5F8F5' },
  } satisfies Record<Tone, object>,
  subjects: ['#4F46E5', '#0369A1', '#0F7A3D', '#B45309', '#B91C1C', '#BE185D', '#6D28D9', '#0F766E'],
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#0C1210',
  card: '#17201C',
  hairline: '#2A3630',
  outline: '#6B7A72',
  soft: '#15302A',
  text: '#F1F5F2',
  muted: '#A5B1AA',
  accent: '#6FD79A',
  solid: '#0F7A3D',
  alarm: '#BA1A1A',
  onSolid: '#FFFFFF',
  charcoal: '#36403B',
  scrim: '#000000B3',
  tones: {
    good: { ink: '#86EFAC', ground: '#143823' },
    waiting: { ink: '#F2CE7E', ground: '#3A2E12' },
    neutral: { ink: '#A9C8FF', ground: '#182A52' },
    bad: { ink: '#FFB4AB', ground: '#4A1717' },
    plain: { ink: '#A5B1AA', ground: '#232D28' },
    accent: { ink: '#6FD79A', ground: '#15302A' },
  },
  subjects: ['#A5B4FC', '#7DD3FC', '#6FD79A', '#FCD34D', '#FCA5A5', '#F9A8D4', '#C4B5FD', '#5EEAD4'],
};

export const PALETTES = { light, dark };

/** Home's header and the photo viewer are dark in both palettes. */
export const NIGHT = {
  employee: ['#1C1C1E', '#000000'],
  family: ['#123F2E', '#04140D'],
  glows: ['#1FAE64', '#4CAF50'],
  gold: '#D4A64A',
  pale: '#8FD9AE',
  glass: '#FFFFFF14',
  glassEdge: '#FFFFFF24',
  black: '#000000',
} as const;
