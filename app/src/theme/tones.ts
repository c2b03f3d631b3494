import type { Palette } from '@support/domain';

export type ColorName = keyof Palette;

/** A text colour with the wash that it sits on. */
export const tones = {
  neutral: { text: 'muted', wash: 'raised' },
  amber: { text: 'amber', wash: 'amberWash' },
  sage: { text: 'sage', wash: 'sageWash' },
  rust: { text: 'rust', wash: 'rustWash' },
} as const satisfies Record<string, { text: ColorName; wash: ColorName }>;

export type Tone = keyof typeof tones;
