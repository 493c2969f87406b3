const sharedColors = {
  onHeader: '#ffffff',
  onHeaderSecondary: '#a7f3d0',
  headerControl: 'rgba(255, 255, 255, 0.14)',
  deal: '#fbbf24',
  onDeal: '#422006',
  star: '#f59e0b',
  heart: '#e11d48',
  /** A control that floats on an image, and its icon. */
  imageControl: '#ffffff',
  onImageControl: '#0f172a',
  scrim: 'rgba(4, 12, 10, 0.62)',
};

export const lightColors = {
  ...sharedColors,
  background: '#f8fafc',
  surface: '#ffffff',
  surfaceMuted: '#f1f5f9',
  border: '#e2e8f0',
  textPrimary: '#0f172a',
  textSecondary: '#5b6b82',
  header: '#065f46',
  primary: '#047857',
  onPrimary: '#ffffff',
  primaryContainer: '#dcfce7',
  warning: '#a34a08',
  warningContainer: '#fef3c7',
  error: '#b91c1c',
  errorContainer: '#fee2e2',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...sharedColors,
  background: '#0b1412',
  surface: '#14211e',
  surfaceMuted: '#1c2d29',
  border: '#27403a',
  textPrimary: '#ecf5f1',
  textSecondary: '#9db5ad',
  header: '#0a3a2d',
  primary: '#34d399',
  onPrimary: '#04281c',
  primaryContainer: '#10352a',
  warning: '#fbbf24',
  warningContainer: '#3a2c0b',
  error: '#fca5a5',
  errorContainer: '#3f1717',
};

export interface ColorPair {
  foreground: ColorName;
  background?: ColorName;
}

export const TONES = {
  success: { foreground: 'primary', background: 'primaryContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  deal: { foreground: 'onDeal', background: 'deal' },
} satisfies Record<string, ColorPair>;

export type Tone = keyof typeof TONES;
