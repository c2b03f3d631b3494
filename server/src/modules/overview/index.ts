import { can, creditsLeft, overviewApi, type Overview } from '@support/domain';
import type { CallerScope } from '../../core';
import { query } from '../../http';
import type { Module } from '../../module';
import { countConversations } from '../conversations';
import { ordersToday } from '../orders';
import { countLowStock } from '../products';

async function readOverview(scope: CallerScope): Promise<Overview> {
  const { standing, workspace, actor } = scope;
  const [conversations, today, lowStock] = await Promise.all([
    can(standing, 'conversations.work') ? countConversations(scope, actor.id) : null,
    can(standing, 'orders.read') ? ordersToday(scope, workspace.timeZone) : null,
    can(standing, 'products.read') ? countLowStock(scope) : null,
  ]);
  const credits = can(standing, 'suggestions.review') ? creditsLeft(workspace) : null;
  return { conversations, ordersToday: today, lowStock, creditsLeft: credits };
}

export const overviewModule: Module = { routes: [query(overviewApi.get, readOverview)] };
