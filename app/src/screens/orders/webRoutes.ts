import type { Screens } from '../../navigation/params';

export type WebOrderParams = { ApiKeys: undefined };

/** A phone has none of them. */
export const webOrderScreens = {} as Screens<WebOrderParams>;
