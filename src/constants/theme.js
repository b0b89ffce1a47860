export const colors = {
  primary: '#2563EB',
  primaryPressed: '#1D4ED8',
  primaryDark: '#1E40AF',
  primaryTint: '#EFF6FF',
  primaryTintStrong: '#DBEAFE',
  primaryBorder: '#93C5FD',
  gradientEnd: '#0EA5E9',

  page: '#F8FAFC',
  card: '#FFFFFF',
  fill: '#F1F5F9',
  border: '#E2E8F0',
  fieldBorder: '#CBD5E1',
  controlBorder: '#94A3B8',
  text: '#1E293B',
  body: '#475569',
  meta: '#64748B',

  success: '#059669',
  successText: '#047857',
  warningText: '#B45309',
  danger: '#DC2626',
  dangerText: '#B91C1C',
  dangerTint: '#FEF2F2',

  white: '#FFFFFF',
  black: '#000000',
  transparent: 'transparent',
  darkPage: '#0F172A',
  darkBody: '#CBD5E1',
  // Fills for controls on a camera preview, a photo or the primary colour.
  translucentWhite: 'rgba(255, 255, 255, 0.16)',
  translucentWhiteStrong: 'rgba(255, 255, 255, 0.32)',
  translucentDark: 'rgba(15, 23, 42, 0.72)',
  scrim: 'rgba(15, 23, 42, 0.5)',
  pressedOverlay: 'rgba(37, 99, 235, 0.08)',
};

export const gradients = {
  brand: [colors.primaryPressed, colors.primary, colors.gradientEnd],
  primary: [colors.primaryPressed, colors.primary],
  success: ['#065F46', colors.successText],
  neutral: ['#334155', colors.body],
};

/** Fill and text colour pairs for chips, icon tiles and notices. Each has 4.5:1 contrast. */
export const tones = {
  primary: { fill: colors.primaryTintStrong, text: colors.primaryDark },
  info: { fill: colors.primaryTint, text: colors.primary },
  solid: { fill: colors.primary, text: colors.white },
  neutral: { fill: colors.border, text: '#334155' },
  success: { fill: '#DCFCE7', text: '#166534' },
  warning: { fill: '#FFEDD5', text: '#9A3412' },
  warningSoft: { fill: '#FFF7ED', text: '#9A3412' },
  danger: { fill: '#FEE2E2', text: '#991B1B' },
  dangerSoft: { fill: colors.dangerTint, text: '#991B1B' },
  dark: { fill: colors.text, text: colors.white },
  overlay: { fill: colors.translucentDark, text: colors.white },
};

/** By issue status, plus the display-only states `draft` and `overdue`. */
export const statusAppearance = {
  new: { icon: 'mail-unread', fill: '#FEF3C7', text: '#92400E', stripe: '#F59E0B' },
  assigned: { icon: 'person', fill: '#EDE9FE', text: '#5B21B6', stripe: '#8B5CF6' },
  in_progress: { icon: 'hammer', ...tones.primary, stripe: colors.primary },
  work_done: { icon: 'checkmark', fill: '#CCFBF1', text: '#115E59', stripe: '#14B8A6' },
  resolved: { icon: 'checkmark-circle', ...tones.success, stripe: '#10B981' },
  rejected: { icon: 'close-circle', ...tones.neutral, stripe: colors.controlBorder },
  cancelled: { icon: 'ban', ...tones.neutral, stripe: colors.controlBorder },
  draft: { icon: 'cloud-offline', ...tones.neutral, stripe: colors.controlBorder },
  overdue: { icon: 'alert-circle', ...tones.danger, stripe: '#EF4444' },
};

export const categoryAppearance = {
  cleaning: { icon: 'sparkles', fill: '#E0F2FE', text: '#0369A1' },
  noise: { icon: 'volume-high', fill: '#EDE9FE', text: '#6D28D9' },
  maintenance: { icon: 'construct', fill: '#FFEDD5', text: '#C2410C' },
  staff_shortage: { icon: 'people', fill: '#FCE7F3', text: '#BE185D' },
};

/** Each weight is its own family. Adding `fontWeight` makes Android use the system font. */
export const fonts = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
};

function createTextStyle(fontFamily, fontSize, lineHeight, overrides) {
  return { fontFamily, fontSize, lineHeight, letterSpacing: 0, color: colors.text, ...overrides };
}

export const typography = {
  display: createTextStyle(fonts.extraBold, 34, 42, { letterSpacing: -0.6 }),
  tabTitle: createTextStyle(fonts.extraBold, 28, 36, { letterSpacing: -0.6 }),
  headline: createTextStyle(fonts.extraBold, 24, 32, { letterSpacing: -0.5 }),
  screenTitle: createTextStyle(fonts.extraBold, 20, 26, { letterSpacing: -0.3 }),
  button: createTextStyle(fonts.bold, 17, 22),
  lead: createTextStyle(fonts.regular, 17, 24),
  cardTitle: createTextStyle(fonts.bold, 16, 22),
  bodyLarge: createTextStyle(fonts.regular, 16, 22),
  body: createTextStyle(fonts.regular, 15, 21, { color: colors.body }),
  bodyStrong: createTextStyle(fonts.bold, 15, 21),
  rowTitle: createTextStyle(fonts.semiBold, 15, 21),
  bodySmall: createTextStyle(fonts.regular, 14, 19, { color: colors.body }),
  label: createTextStyle(fonts.semiBold, 14, 19),
  labelStrong: createTextStyle(fonts.bold, 14, 19),
  meta: createTextStyle(fonts.regular, 13, 18, { color: colors.meta }),
  metaStrong: createTextStyle(fonts.semiBold, 13, 18, { color: colors.body }),
  chip: createTextStyle(fonts.bold, 13, 18),
  sectionLabel: createTextStyle(fonts.bold, 12, 16, {
    color: colors.body,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  }),
  caption: createTextStyle(fonts.semiBold, 12, 16, { color: colors.meta }),
};

const fontWeights = {
  [fonts.regular]: '400',
  [fonts.semiBold]: '600',
  [fonts.bold]: '700',
  [fonts.extraBold]: '800',
};

/**
 * Inter has no Devanagari, and fallback glyphs ignore a family's weight, so Hindi uses the system
 * font. Its vowel signs need taller lines, and letter spacing would separate its joined letters.
 */
export const devanagariTypography = Object.fromEntries(
  Object.entries(typography).map(([variant, { fontFamily, letterSpacing, ...style }]) => [
    variant,
    { ...style, fontWeight: fontWeights[fontFamily], lineHeight: Math.round(style.fontSize * 1.5) },
  ]),
);

export const radii = {
  chip: 8,
  tile: 12,
  field: 14,
  button: 16,
  card: 18,
  sheet: 25,
  hero: 36,
  pill: 999,
};

export const spacing = { xs: 4, sm: 8, md: 12, card: 16, gutter: 20, lg: 24, xl: 32 };

export const sizes = { touchTarget: 48, button: 56, tile: 44, stripe: 5 };

/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0 2px 8px rgba(15, 23, 42, 0.05)',
  bar: '0 -4px 16px rgba(15, 23, 42, 0.07)',
  button: '0 6px 14px rgba(37, 99, 235, 0.25)',
  floating: '0 8px 24px rgba(15, 23, 42, 0.18)',
};
