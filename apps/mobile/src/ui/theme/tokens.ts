type ColorScheme = 'light' | 'dark';

/** Colors that are equal in both schemes. */
const fixedColors = {
  accent: '#C9F26B',
  onAccent: '#12200F',
  /** The deep green of achievement cards and summit markers. */
  brand: '#1F4D36',
  onBrand: '#FFFFFF',
  /** The backing of text that lies on an image. */
  imageOverlay: 'rgba(15, 21, 18, 0.78)',
  onImageOverlay: '#FFFFFF',
  speedSlow: '#E5484D',
  speedMedium: '#F5B800',
  speedFast: '#23A559',
  speedExcluded: '#8A948D',
};

const lightColors = {
  ...fixedColors,
  background: '#FAF9F5',
  surface: '#FFFFFF',
  surfaceMuted: '#F0EFE8',
  /** A surface that lies on `surfaceMuted`. */
  surfaceRaised: '#FFFFFF',
  text: '#17211B',
  textSecondary: '#5B665F',
  border: '#E3E2D9',
  borderStrong: '#C4C5BB',
  fieldBorder: '#868F88',
  primary: '#1F4D36',
  onPrimary: '#FFFFFF',
  route: '#2457D6',
  routeSurface: '#E6EDFD',
  danger: '#C62828',
  onDanger: '#FFFFFF',
  dangerSurface: '#FDE7E5',
  warning: '#8A5200',
  warningSurface: '#FFF0D4',
  success: '#1E7245',
  successSurface: '#DFF2E5',
  weatherSun: '#C47F00',
  weatherCloud: '#4F86B0',
  backdrop: 'rgba(15, 21, 18, 0.45)',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  ...fixedColors,
  background: '#0F1512',
  surface: '#19211D',
  surfaceMuted: '#232D28',
  surfaceRaised: '#3A4841',
  text: '#F1F4EF',
  textSecondary: '#A3B0A7',
  border: '#2C3832',
  borderStrong: '#4A5850',
  fieldBorder: '#66756C',
  primary: '#C9F26B',
  onPrimary: '#12200F',
  route: '#7FA6FF',
  routeSurface: '#1A2744',
  danger: '#FF7A70',
  onDanger: '#2B0B08',
  dangerSurface: '#3D1D1B',
  warning: '#FFC966',
  warningSurface: '#382B10',
  success: '#6FD79A',
  successSurface: '#173226',
  weatherSun: '#FFC966',
  weatherCloud: '#8DBCE0',
  backdrop: 'rgba(0, 0, 0, 0.64)',
};

export interface Theme {
  scheme: ColorScheme;
  colors: Record<ColorName, string>;
  /** `boxShadow` values. */
  shadows: { raised: string; floating: string; sheet: string };
}

export const themes: Record<ColorScheme, Theme> = {
  light: {
    scheme: 'light',
    colors: lightColors,
    shadows: {
      raised: '0px 1px 4px rgba(23, 33, 27, 0.14)',
      floating: '0px 2px 10px rgba(23, 33, 27, 0.16)',
      sheet: '0px -2px 16px rgba(23, 33, 27, 0.12)',
    },
  },
  dark: {
    scheme: 'dark',
    colors: darkColors,
    shadows: {
      // A shadow is invisible on the dark map, so a light ring outlines the control.
      raised: '0px 0px 0px 1px rgba(255, 255, 255, 0.14), 0px 1px 4px rgba(0, 0, 0, 0.4)',
      floating: '0px 0px 0px 1px rgba(255, 255, 255, 0.14), 0px 2px 10px rgba(0, 0, 0, 0.45)',
      sheet: '0px -2px 16px rgba(0, 0, 0, 0.45)',
    },
  },
};

/** A 4 pt grid. `lg` is the screen margin. */
export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { tag: 8, field: 12, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  /** The touch target of a control that is used while walking. */
  walkingTouchTarget: 56,
  button: 54,
  header: 56,
} as const;

export const fonts = {
  regular: 'PretendardJP-Regular',
  medium: 'PretendardJP-Medium',
  semiBold: 'PretendardJP-SemiBold',
  bold: 'PretendardJP-Bold',
} as const;

export type FontWeight = keyof typeof fonts;

export const typography = {
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  rowTitle: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  control: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  numeralSmall: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  numeral: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  numeralLarge: { fontFamily: fonts.bold, fontSize: 60, lineHeight: 66, letterSpacing: -1.5 },
} as const;

/** A header does not scroll, so its text scales less than the content below it. */
export const MAX_HEADER_FONT_SCALE = 1.2;

export type TextVariant = keyof typeof typography;

/** The foreground and the tinted background of each status. */
export const toneColors = {
  neutral: { foreground: 'text', background: 'surfaceMuted' },
  info: { foreground: 'route', background: 'routeSurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
  accent: { foreground: 'onAccent', background: 'accent' },
  surface: { foreground: 'text', background: 'surface' },
  imageOverlay: { foreground: 'onImageOverlay', background: 'imageOverlay' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof toneColors;

export const TRANSITION_DURATION_MS = 200;
