import type { Feature, Role } from '../access';
import type { Page, Versioned } from '../contract/collection';
import { endpoint } from '../contract/endpoint';
import { liveEvent } from '../contract/event';

export interface Workspace extends Versioned {
  name: string;
  enabledFeatures: Feature[];
  /** ISO 4217. Every `…Cents` field counts this currency's minor unit. */
  currency: string;
  /** IANA name. It decides which day an order belongs to. */
  timeZone: string;
  plan: string;
  renewsAt: string;
  creditsTotal: number;
  creditsUsed: number;
}

/** A workspace, with the signed-in user's place in it. */
export interface Membership extends Workspace {
  memberId: string;
  role: Role;
}

export function creditsLeft({ creditsTotal, creditsUsed }: Workspace): number {
  return Math.max(0, creditsTotal - creditsUsed);
}

export const workspaceUpdated = liveEvent<Workspace>('workspace.updated', 'workspace.read');

export const workspaceApi = {
  list: endpoint({
    method: 'GET',
    path: '/workspaces',
    access: 'user',
    summary: "List the signed-in user's workspaces",
  }).returns<Page<Membership>>(),
  get: endpoint({
    method: 'GET',
    path: '',
    access: 'workspace.read',
    summary: 'Read the workspace, with its credits and your role',
  }).returns<Membership>(),
};
