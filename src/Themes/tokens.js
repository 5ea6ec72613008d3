export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { card: 16, button: 14, field: 12, sheet: 24, pill: 999 };

export const TOUCH_TARGET = 48;

export const FAB_SIZE = 56;

export const TYPOGRAPHY = {
  display: { fontSize: 34, lineHeight: 42, fontWeight: '700' },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  subtitle: { fontSize: 21, lineHeight: 27, fontWeight: '700' },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '500' },
  labelStrong: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  chip: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
};
