export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';

export interface Palette {
  background: string;
  card: string;
  raised: string;
  text: string;
  secondaryText: string;
  border: string;
  /** Outlines that mark a control: inputs, switches and checkboxes. */
  strongBorder: string;
  header: string;
  /** Each `text` has a contrast of at least 4.5:1 on its `tint`, `card` and `background`. */
  tones: Record<Tone, {text: string; tint: string}>;
  /** Grounds for the initials of a product without a photo. */
  imageTints: readonly string[];
}

export const LIGHT_PALETTE: Palette = {
  background: '#F8FAFC',
  card: '#FFFFFF',
  raised: '#F1F5F9',
  text: '#0F172A',
  secondaryText: '#5B6B82',
  border: '#E0E7FF',
  strongBorder: '#C3CCE6',
  header: '#4F46E5',
  tones: {
    primary: {text: '#4F46E5', tint: '#EEF2FF'},
    success: {text: '#047857', tint: '#D1FAE5'},
    warning: {text: '#B45309', tint: '#FEF3C7'},
    danger: {text: '#BE123C', tint: '#FFE4E6'},
    neutral: {text: '#5B6B82', tint: '#F1F5F9'},
  },
  imageTints: ['#EEF2FF', '#FEF3C7', '#DCFCE7', '#FCE7F3', '#E0F2FE', '#FFEDD5'],
};

export const DARK_PALETTE: Palette = {
  background: '#0F172A',
  card: '#1E293B',
  raised: '#334155',
  text: '#F1F5F9',
  secondaryText: '#A3B1C6',
  border: '#2B3A55',
  strongBorder: '#475877',
  header: '#312E81',
  tones: {
    primary: {text: '#A5B4FC', tint: '#2A2F63'},
    success: {text: '#6EE7B7', tint: '#0F3D37'},
    warning: {text: '#FCD34D', tint: '#42341A'},
    danger: {text: '#FDA4AF', tint: '#4A1F33'},
    neutral: {text: '#A3B1C6', tint: '#334155'},
  },
  imageTints: ['#2A2F63', '#42341A', '#0F3D37', '#4A1F33', '#123A56', '#46291B'],
};

/** The same in both themes. */
export const FIXED_COLORS = {
  primaryFill: '#4F46E5',
  cashFill: '#047857',
  destructiveFill: '#BE123C',
  /** Text and icons on a fill or on the header. */
  onFill: '#FFFFFF',
  /** The ground of a control on the header. */
  headerControl: 'rgba(255, 255, 255, 0.14)',
  backdrop: 'rgba(15, 23, 42, 0.62)',
  /** Paper: the ground of logos, cards and receipts. */
  paper: '#FFFFFF',
};

export const FLOATING_SHADOW = '0px 8px 24px rgba(15, 23, 42, 0.18)';
