import { FEATURES, type Feature, type Role } from '../access';
import type { Page, Versioned } from '../contract/collection';
import { endpoint } from '../contract/endpoint';
import { liveEvent } from '../contract/event';
import { choice, form, listOf, requiredText, wholeNumber } from '../inputs';
import { currencyField, timeZoneField } from './region';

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

export const FEATURE_NAMES: Record<Feature, string> = {
  inbox: 'Inbox',
  ai: 'AI suggestions',
  products: 'Products',
  orders: 'Orders',
  pos: 'Point of sale',
  leads: 'Leads',
};

export const workspaceNameField = requiredText('Workspace name', 80);

export const workspaceInput = form({
  name: workspaceNameField,
  currency: currencyField,
  timeZone: timeZoneField,
});

/** The currency is missing on purpose: every stored price counts in it. */
export const workspaceSettingsInput = form({
  name: workspaceNameField,
  timeZone: timeZoneField,
  creditsTotal: wholeNumber('Credit allowance').defined('Credit allowance is required'),
});

const feature = choice('Feature', FEATURES).defined();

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
  update: endpoint({
    method: 'PATCH',
    path: '',
    access: 'workspace.manage',
    summary: "Change the workspace's name, time zone, features or credit allowance",
    body: workspaceSettingsInput
      .partial()
      .shape({ enabledFeatures: listOf('Features', feature, FEATURES.length) }),
  }).returns<Workspace>(),
  create: endpoint({
    method: 'POST',
    path: '/workspaces',
    access: 'user',
    summary: 'Create another workspace, as someone who already owns one',
    body: workspaceInput,
  }).returns<Membership>(),
};
