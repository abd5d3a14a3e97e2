export const lightColors = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  border: '#E2E8F0',
  /** Outline of inputs and inactive switches: 3:1 against `surface`. */
  outline: '#7C8BA1',
  text: '#0F172A',
  textSecondary: '#475569',
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  emergency: '#B91C1C',
  emergencyTint: '#FEE2E2',
  onEmergency: '#FFFFFF',
  caution: '#9A3412',
  cautionTint: '#FFEDD5',
  info: '#1D4ED8',
  infoTint: '#DBEAFE',
  success: '#047857',
  successTint: '#D1FAE5',
  neutral: '#475569',
  neutralTint: '#EEF2F7',
  favourite: '#D97706',
  /** Background of the offline bar and toasts. */
  inverseSurface: '#334155',
  onInverseSurface: '#FFFFFF',
  switchThumb: '#FFFFFF',
  pressedOverlay: 'rgba(15, 23, 42, 0.06)',
  scrim: 'rgba(15, 23, 42, 0.6)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#0F172A',
  surface: '#1E293B',
  border: '#334155',
  outline: '#7C8BA1',
  text: '#F8FAFC',
  textSecondary: '#A8B5C8',
  primary: '#60A5FA',
  onPrimary: '#0F172A',
  emergency: '#FCA5A5',
  emergencyTint: '#521B1B',
  onEmergency: '#0F172A',
  caution: '#FDBA74',
  cautionTint: '#4F2410',
  info: '#BFDBFE',
  infoTint: '#1E3A8A',
  success: '#6EE7B7',
  successTint: '#0B3F32',
  neutral: '#CBD5E1',
  neutralTint: '#2B384D',
  favourite: '#FBBF24',
  inverseSurface: '#475569',
  onInverseSurface: '#FFFFFF',
  switchThumb: '#FFFFFF',
  pressedOverlay: 'rgba(248, 250, 252, 0.08)',
  scrim: 'rgba(2, 6, 23, 0.75)',
};

/** A foreground colour that has a matching `<tone>Tint` background. */
export type Tone = 'emergency' | 'caution' | 'info' | 'success' | 'neutral';
