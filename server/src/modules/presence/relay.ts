import type { Socket } from 'socket.io';
import {
  can,
  PRESENCE_REPORT,
  presenceReport,
  presenceUpdated,
  type Presence,
  type PresenceReport,
} from '@support/domain';
import type { CallerScope } from '../../core';

const WINDOW_MS = 10_000;
export const REPORTS_PER_WINDOW = 100;

function parse(payload: unknown): PresenceReport | undefined {
  try {
    return presenceReport.required().validateSync(payload, { stripUnknown: true });
  } catch {
    return undefined;
  }
}

/** A socket is in one conversation at a time. Reports that are malformed or too many are dropped. */
export function relayPresence(socket: Socket, { workspaceId, actor, standing }: CallerScope): void {
  if (!can(standing, presenceUpdated.audience)) return;
  let current: string | undefined;
  let window = { endsAt: 0, reports: 0 };

  // The workspace is in the name, so an id from another workspace leads to an empty room.
  const roomOf = (conversationId: string) => `presence:${workspaceId}:${conversationId}`;

  function tellOthers(report: PresenceReport): void {
    const presence: Presence = { ...report, memberId: actor.id, name: actor.name };
    socket.to(roomOf(report.conversationId)).emit(presenceUpdated.name, presence);
  }

  function leave(): void {
    if (!current) return;
    tellOthers({ conversationId: current, doing: 'left' });
    void socket.leave(roomOf(current));
    current = undefined;
  }

  function isWithinLimit(): boolean {
    if (Date.now() >= window.endsAt) window = { endsAt: Date.now() + WINDOW_MS, reports: 0 };
    return ++window.reports <= REPORTS_PER_WINDOW;
  }

  socket.on(PRESENCE_REPORT, (payload: unknown) => {
    const report = isWithinLimit() && parse(payload);
    if (!report) return;
    const isHere = report.conversationId === current;
    if (report.doing === 'left') {
      if (isHere) leave();
      return;
    }
    if (!isHere) {
      leave();
      current = report.conversationId;
      void socket.join(roomOf(current));
    }
    tellOthers(report);
  });
  socket.on('disconnect', leave);
}
