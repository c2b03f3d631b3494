import { sql } from 'kysely';
import { authApi } from '@support/domain';
import { publicRoute } from '../../http';
import type { Module } from '../../module';

export const healthModule: Module = {
  routes: [
    publicRoute(authApi.health, async ({ db, services }) => {
      await sql`select 1`.execute(db);
      return { status: 'ok' as const, isStandIn: services.config.dataDir === null };
    }),
  ],
};
