import type { Screens } from '../../navigation/params';

export type InboxParams = Record<never, never>;

export const inboxScreens: Screens<InboxParams> = {};
