export const colors = {
  // White text on `brand` has a contrast of 3.2, so it needs the title size or larger.
  brand: '#f36031',
  'brand-tint': '#fff7ed',
  'brand-soft': '#ffe2cc',
  action: '#cc3f0c',
  surface: '#ffffff',
  page: '#f9fafb',
  input: '#f3f4f6',
  border: '#e5e7eb',
  'border-strong': '#9ca3af',
  text: '#111827',
  muted: '#6b7280',
  // `muted` falls below a contrast of 4.5 on `input` and `brand-tint`.
  'muted-strong': '#4b5563',
  success: '#166534',
  'success-fill': '#dcfce7',
  'success-mark': '#16a34a',
  warning: '#92400e',
  'warning-fill': '#fef3c7',
  danger: '#b91c1c',
  'danger-fill': '#fee2e2',
  info: '#1d4ed8',
  'info-fill': '#dbeafe',
  plus: '#ffd9a8',
  'plus-fill': '#111827',
  'scale-low': '#93c5fd',
  'scale-fair': '#4ade80',
  'scale-above': '#fbbf24',
  'scale-expensive': '#f87171',
  'map-area': '#f3603126',
  scrim: '#111827b3',
  'scrim-clear': '#11182700',
  transparent: 'transparent',
};

// Android selects a bundled weight by family name only, so each weight is a family.
export const fontFamilies = {
  regular: 'Rubik_400Regular',
  medium: 'Rubik_500Medium',
  bold: 'Rubik_700Bold',
};

export const typeScale = {
  display: { fontSize: 28, lineHeight: 35 },
  title: { fontSize: 22, lineHeight: 28 },
  heading: { fontSize: 18, lineHeight: 24 },
  label: { fontSize: 16, lineHeight: 22 },
  body: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
  tab: { fontSize: 11, lineHeight: 14 },
};

export const spacing = { gutter: 16, gap: 12, touch: 44, control: 48 };

export const radii = { control: 12, card: 16, sheet: 20 };

export const iconSizes = { small: 15, medium: 20, large: 24, huge: 40 };

export const shadows = { raised: { boxShadow: '0 4px 12px #1118271a' } };
