export const ROLES = ['agent', 'manager', 'owner'] as const;
export type Role = (typeof ROLES)[number];
export const ROLE_NAMES: Record<Role, string> = { agent: 'Agent', manager: 'Manager', owner: 'Owner' };

export const FEATURES = ['inbox', 'ai', 'products', 'orders', 'pos', 'leads'] as const;
export type Feature = (typeof FEATURES)[number];

/** A feature works only while the features that it builds on are enabled too. */
export const FEATURE_NEEDS: Record<Feature, readonly Feature[]> = {
  inbox: [],
  ai: ['inbox'],
  products: [],
  orders: [],
  pos: ['products', 'orders'],
  leads: [],
};

/** Who is asking, as far as access goes. `shop` is the team's online shop, holding an API key. */
export interface Standing {
  role: Role | 'shop';
  features: readonly Feature[];
}

interface Grant {
  to: readonly Standing['role'][];
  needs: readonly Feature[];
}

const EVERYONE = ROLES;
const MANAGERS = ['manager', 'owner'] as const;
const OWNERS = ['owner'] as const;

/** The one table behind the server's checks, the audience of each live event, and what the app hides. */
const GRANTS = {
  'workspace.read': { to: EVERYONE, needs: [] },
  'workspace.manage': { to: OWNERS, needs: [] },
  /** Opens the Members screen. Everyone can read their colleagues' names. */
  'members.view': { to: MANAGERS, needs: [] },
  'billing.read': { to: OWNERS, needs: [] },
  'activity.read': { to: MANAGERS, needs: [] },
  'conversations.work': { to: EVERYONE, needs: ['inbox'] },
  'conversations.assign': { to: MANAGERS, needs: ['inbox'] },
  'savedReplies.manage': { to: EVERYONE, needs: ['inbox'] },
  'channels.manage': { to: MANAGERS, needs: ['inbox'] },
  'suggestions.review': { to: EVERYONE, needs: ['ai'] },
  'knowledge.manage': { to: MANAGERS, needs: ['ai'] },
  'assistants.manage': { to: MANAGERS, needs: ['ai'] },
  'products.read': { to: [...EVERYONE, 'shop'], needs: ['products'] },
  'products.manage': { to: MANAGERS, needs: ['products'] },
  'stock.read': { to: EVERYONE, needs: ['products'] },
  'orders.read': { to: EVERYONE, needs: ['orders'] },
  'orders.manage': { to: MANAGERS, needs: ['orders'] },
  /** Opens `POST /orders`; the order's source then asks for `pos.sell` or `orders.import`. */
  'orders.create': { to: [...EVERYONE, 'shop'], needs: ['orders'] },
  'orders.import': { to: [...MANAGERS, 'shop'], needs: ['orders'] },
  'pos.sell': { to: EVERYONE, needs: ['pos'] },
  'apiKeys.manage': { to: MANAGERS, needs: ['orders'] },
  'leads.manage': { to: MANAGERS, needs: ['leads'] },
  'leads.convert': { to: MANAGERS, needs: ['leads', 'inbox'] },
} as const satisfies Record<string, Grant>;

export type Permission = keyof typeof GRANTS;
export const PERMISSIONS = Object.keys(GRANTS) as Permission[];

export function isPermission(value: string): value is Permission {
  return value in GRANTS;
}

export function hasFeature(enabled: readonly Feature[], feature: Feature): boolean {
  return enabled.includes(feature) && FEATURE_NEEDS[feature].every((need) => enabled.includes(need));
}

export function can({ role, features }: Standing, permission: Permission): boolean {
  const grant: Grant = GRANTS[permission];
  return grant.to.includes(role) && grant.needs.every((need) => hasFeature(features, need));
}
