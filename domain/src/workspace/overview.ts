import { endpoint } from '../contract/endpoint';
import type { InboxChip } from '../inbox/conversation';

/** Each part is null for a member who may not open the list that it counts. */
export interface Overview {
  /** One count for each chip, and the unresolved conversations that are unread. */
  conversations: Record<InboxChip | 'unread', number> | null;
  ordersToday: { count: number; revenueCents: number } | null;
  lowStock: number | null;
  creditsLeft: number | null;
}

export const overviewApi = {
  get: endpoint({
    method: 'GET',
    path: '/overview',
    access: 'workspace.read',
    summary: "Read the Overview figures and the Inbox chips' counts",
  }).returns<Overview>(),
};
