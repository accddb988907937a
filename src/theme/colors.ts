export type Tone = 'accent' | 'neutral' | 'green' | 'orange' | 'amber' | 'red';

interface ToneColors {
  /** Has a contrast of at least 4.5 on `tint` and on the surface. */
  text: string;
  icon: string;
  tint: string;
}

export const lightColors = {
  background: '#F9FAFB',
  surface: '#FFFFFF',
  border: '#E5E7EB',
  controlOutline: '#8B93A1',
  text: '#111827',
  textSecondary: '#636A77',
  accent: '#4F46E5',
  onAccent: '#FFFFFF',
  accentMuted: '#C7D2FE',
  toggleTrack: '#6366F1',
  inverseSurface: '#111827',
  onInverseSurface: '#F9FAFB',
  onGradient: '#FFFFFF',
  onGradientSecondary: '#E0E7FF',
  pressOverlay: 'rgba(17, 24, 39, 0.08)',
  backdrop: 'rgba(0, 0, 0, 0.5)',
};

export const darkColors: typeof lightColors = {
  background: '#111827',
  surface: '#1F2937',
  border: '#374151',
  controlOutline: '#6B7280',
  text: '#F9FAFB',
  textSecondary: '#B4BAC5',
  accent: '#A5B4FC',
  onAccent: '#111827',
  accentMuted: '#4B509B',
  toggleTrack: '#6366F1',
  inverseSurface: '#E0E7FF',
  onInverseSurface: '#111827',
  onGradient: '#FFFFFF',
  onGradientSecondary: '#E0E7FF',
  pressOverlay: 'rgba(249, 250, 251, 0.1)',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

export const lightTones: Record<Tone, ToneColors> = {
  accent: { text: '#4F46E5', icon: '#4F46E5', tint: '#EEF2FF' },
  neutral: { text: '#636A77', icon: '#636A77', tint: '#F3F4F6' },
  green: { text: '#047857', icon: '#059669', tint: '#D1FAE5' },
  orange: { text: '#C2410C', icon: '#EA580C', tint: '#FFEDD5' },
  amber: { text: '#B45309', icon: '#C27C03', tint: '#FEF3C7' },
  red: { text: '#C81E1E', icon: '#DC2626', tint: '#FEE2E2' },
};

export const darkTones: Record<Tone, ToneColors> = {
  accent: { text: '#A5B4FC', icon: '#A5B4FC', tint: '#2E3166' },
  neutral: { text: '#B4BAC5', icon: '#B4BAC5', tint: '#374151' },
  green: { text: '#34D399', icon: '#34D399', tint: '#064E3B' },
  orange: { text: '#FB923C', icon: '#FB923C', tint: '#4E2A14' },
  amber: { text: '#FBBF24', icon: '#FBBF24', tint: '#533D12' },
  red: { text: '#F87171', icon: '#F87171', tint: '#4A1D24' },
};

/** The same in both color schemes. */
export const gradients = {
  summary: { from: '#4F46E5', to: '#4338CA', glow: '0 6px 16px rgba(79, 70, 229, 0.22)' },
  locked: { from: '#6366F1', to: '#4338CA', glow: '0 12px 28px rgba(79, 70, 229, 0.32)' },
  unlocked: { from: '#EA580C', to: '#B93A0A', glow: '0 12px 28px rgba(234, 88, 12, 0.3)' },
  lamp: { from: '#FCD34D', to: '#F59E0B', glow: '0 0 56px rgba(251, 191, 36, 0.5)' },
};

export type GradientName = keyof typeof gradients;
