import type { ColorName } from './tokens';

/** Background and text color pairs, shared by badges and notices. */
export const tones = {
  primary: { background: 'bg-primary-tint', color: 'primary' },
  neutral: { background: 'bg-background', color: 'secondary' },
  info: { background: 'bg-info-tint', color: 'info' },
  warning: { background: 'bg-warning-tint', color: 'warning' },
  danger: { background: 'bg-danger-tint', color: 'danger' },
} satisfies Record<string, { background: string; color: ColorName }>;

export type Tone = keyof typeof tones;
