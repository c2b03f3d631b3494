import type { Screens } from '../../navigation/params';

export type AiParams = Record<never, never>;

export const aiScreens: Screens<AiParams> = {};
