/** Paper is white whatever the app's theme. */
export const PRINT_COLORS = {
  paper: '#FFFFFF',
  black: '#000000',
  text: '#0F172A',
  secondaryText: '#5B6B82',
  rule: '#CBD5E1',
  stripe: '#F1F5F9',
  primary: '#4F46E5',
  primarySoft: '#A5B4FC',
  primaryTint: '#EEF2FF',
  success: '#047857',
};
