import { onlineManager } from '@tanstack/react-query';

/** The query cache follows the browser's online and visibility events itself, but starts out as online. */
export function watchDevice(): void {
  onlineManager.setOnline(navigator.onLine);
}
