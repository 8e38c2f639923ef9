import { Platform } from 'react-native';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof SPACE;

export const CORNER = { control: 14, card: 20, sheet: 28, pill: 999 } as const;

/** The least that a thumb can hit. */
export const THUMB = 44;
export const NARROW_WIDTH = 360;
export const READABLE_WIDTH = 720;
export const TABLE_WIDTH = 1400;
/** From here the tabs become a side rail. */
export const DESKTOP_WIDTH = 900;

export const LETTERING = {
  figure: { fontSize: 40, fontWeight: '800' },
  display: { fontSize: 30, fontWeight: '800' },
  name: { fontSize: 26, fontWeight: '800' },
  headline: { fontSize: 22, fontWeight: '700' },
  title: { fontSize: 20, fontWeight: '800' },
  strong: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 15, fontWeight: '400', lineHeight: 21 },
  label: { fontSize: 14, fontWeight: '600' },
  small: { fontSize: 12.5, fontWeight: '500', lineHeight: 17 },
  group: { fontSize: 12, fontWeight: '700', textTransform: 'uppercase', letterSpacing: 0.6 },
} as const;

export const SERIF = Platform.select({ android: 'serif', ios: 'Georgia', default: 'Georgia, "Noto Serif", serif' });

export const LIFT = { row: '0 2px 8px #0B3D2E0D', card: '0 6px 16px #0B3D2E14' } as const;
