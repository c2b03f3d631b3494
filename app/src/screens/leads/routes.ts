import type { Screens } from '../../navigation/params';

export type LeadParams = Record<never, never>;

export const leadScreens: Screens<LeadParams> = {};
