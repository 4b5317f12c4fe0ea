/** Foreground color token and background class of each status tone. */
export const tones = {
  neutral: { color: 'muted-strong', fillClassName: 'bg-input' },
  brand: { color: 'action', fillClassName: 'bg-brand-tint' },
  success: { color: 'success', fillClassName: 'bg-success-fill' },
  warning: { color: 'warning', fillClassName: 'bg-warning-fill' },
  danger: { color: 'danger', fillClassName: 'bg-danger-fill' },
  info: { color: 'info', fillClassName: 'bg-info-fill' },
  plus: { color: 'plus', fillClassName: 'bg-plus-fill' },
  surface: { color: 'text', fillClassName: 'bg-surface' },
  overlay: { color: 'surface', fillClassName: 'bg-scrim' },
};
