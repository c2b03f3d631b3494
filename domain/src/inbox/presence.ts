import type { InferType } from 'yup';
import { liveEvent } from '../contract/event';
import { choice, form, recordId } from '../inputs';
import { COMPOSER_MODES } from './message';

/** The app sends this on every change, and again each `PRESENCE_BEAT_MS` while a conversation is open. */
export const PRESENCE_REPORT = 'presence.report';
export const PRESENCE_BEAT_MS = 10_000;

export const presenceReport = form({
  conversationId: recordId('Conversation').required(),
  /** `arrived` asks those already there to report at once. The modes mean typing in that mode. */
  doing: choice('Doing', ['arrived', 'viewing', ...COMPOSER_MODES, 'left']).required(),
});
export type PresenceReport = InferType<typeof presenceReport>;

export interface Presence extends PresenceReport {
  memberId: string;
  name: string;
}

/** The server keeps no presence: it passes each report to the others in that conversation. */
export const presenceUpdated = liveEvent<Presence>('presence.updated', 'conversations.work');
