export const TONE_ICONS = {
  info: 'information',
  warning: 'alert',
  success: 'check-circle',
  danger: 'alert-circle',
  neutral: 'information-outline',
};
