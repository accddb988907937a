export { type GradientName, gradients, type Tone } from './colors';
export * from './metrics';
export { createStyles, type Theme, useTheme } from './theme';
