export const colors = {
  navy: '#0B2253',
  deepNavy: '#08183D',
  action: '#173B8C',
  actionMuted: '#7C95CC',
  tint: '#EEF4FF',
  accent: '#F5B942',
  page: '#F8FAFC',
  card: '#FFFFFF',
  border: '#E2E8F0',
  controlBorder: '#8492A6',
  disabled: '#E2E8F0',
  backdrop: 'rgba(8, 24, 61, 0.6)',
  text: '#0F172A',
  textSecondary: '#475569',
  placeholder: '#64748B',
  success: '#15803D',
  warning: '#B45309',
  danger: '#B91C1C',
  info: '#1D4ED8',
  onDark: '#FFFFFF',
  onDarkMuted: '#C7D5F3',
  onDarkSurface: 'rgba(255, 255, 255, 0.14)',
};

/** `color` is a key of `colors`, as the `color` prop of Text and Icon is. */
export const tones = {
  neutral: { color: 'textSecondary', backgroundColor: '#F1F5F9', borderColor: '#E2E8F0' },
  brand: { color: 'action', backgroundColor: colors.tint, borderColor: '#D6E2FB' },
  info: { color: 'info', backgroundColor: '#EFF6FF', borderColor: '#BFDBFE' },
  success: { color: 'success', backgroundColor: '#ECFDF5', borderColor: '#A7F3D0' },
  warning: { color: 'warning', backgroundColor: '#FFFBEB', borderColor: '#FDE68A' },
  danger: { color: 'danger', backgroundColor: '#FEF2F2', borderColor: '#FECACA' },
};

export const gradients = {
  page: [colors.page, colors.tint],
  navy: [colors.deepNavy, colors.action],
  hero: [colors.navy, colors.action],
};

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radii = { small: 6, tile: 12, control: 14, card: 18, hero: 24, sheet: 28, round: 999 };

export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(15, 23, 42, 0.04)' },
  raised: { boxShadow: '0 6px 16px rgba(11, 34, 83, 0.22)' },
};

export const sizes = {
  touchTarget: 44,
  control: 50,
  sheetWidth: 560,
  drawerWidth: 272,
  contentWidth: 680,
  wideContentWidth: 1080,
  wideBreakpoint: 1000,
};

// Line heights of at least 1.4 keep Devanagari vowel signs from being clipped on Android.
export const typography = {
  display: { fontSize: 28, lineHeight: 40, fontWeight: '800' },
  title: { fontSize: 20, lineHeight: 30, fontWeight: '800' },
  heading: { fontSize: 17, lineHeight: 26, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 23, fontWeight: '400' },
  strong: { fontSize: 15, lineHeight: 23, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 20, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 20, fontWeight: '700' },
  label: { fontSize: 12, lineHeight: 19, fontWeight: '700', textTransform: 'uppercase' },
};

/** Limits font scaling in bars and badges, which would otherwise push the content off the screen. */
export const COMPACT_FONT_SCALE_LIMIT = 1.3;
