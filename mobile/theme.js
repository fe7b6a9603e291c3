export const colors = {
  background: '#211D1D',
  surface: '#2B2727',
  control: '#393535',
  bottomBar: '#1B1B1B',
  accentSurface: '#3D2F25',
  errorSurface: '#3E282A',
  divider: '#3B3737',
  border: '#575252',
  transparent: 'transparent',

  text: '#F8F8F8',
  textSecondary: '#ADADAD',
  textDisabled: '#7C7878',
  onAccent: '#211D1D',

  accent: '#FFB267',
  cool: '#66B2FF',
  good: '#34C759',
  error: '#FF7A8A',

  /** Air-quality bands, from the best to the worst. */
  airBands: ['#34C759', '#F2CF4A', '#FF9A3D', '#FF7A8A', '#C79BFF'],
  /** Chart series, in order of use. */
  series: ['#FFB267', '#66B2FF', '#C9A7FF', '#7ED6B1', '#FF8FA3', '#F2DC72', '#6FD8E8', '#B9D977'],
  seriesOther: '#6E8094',
  seriesUnassigned: '#8A8585',

  dusk: {
    zenith: '#0F3446',
    sky: '#2C6374',
    horizon: '#D99A6C',
    farHill: '#24393F',
    nearHill: '#1D2726',
    tree: '#172120',
    wall: '#1B1818',
    roof: '#121010',
  },
};

export const gradients = {
  heat: ['#FFACA6', '#FF8200'],
  cool: ['#BFE6FF', colors.cool],
  inactive: [colors.textDisabled, colors.textDisabled],
};

export const fonts = {
  regular: 'Manrope_400Regular',
  medium: 'Manrope_500Medium',
  semiBold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
};

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 64, lineHeight: 76, letterSpacing: -1.5 },
  title: { fontFamily: fonts.medium, fontSize: 32, lineHeight: 40 },
  value: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40 },
  headline: { fontFamily: fonts.semiBold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  input: { fontFamily: fonts.regular, fontSize: 17 },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { card: 24, tile: 16, button: 32 };

export const sizes = {
  touchTarget: 44,
  control: 52,
  narrowWidth: 375,
  readableWidth: 640,
  gridWidth: 1100,
};

export const opacities = { pressed: 0.7, disabled: 0.45 };

/** The content container of a scrolling page: page margins, centred at a readable width. */
export const contentStyle = {
  alignSelf: 'center',
  flexGrow: 1,
  maxWidth: sizes.readableWidth,
  paddingBottom: spacing.xl,
  paddingHorizontal: spacing.lg,
  width: '100%',
};

/**
 * @param {string} color A colour in the form `#RRGGBB`.
 * @param {number} opacity From 0 to 1.
 * @returns {string} The colour in the form `#RRGGBBAA`.
 */
export function applyOpacity(color, opacity) {
  const alpha = Math.round(opacity * 255);
  return `${color}${alpha.toString(16).padStart(2, '0')}`;
}
