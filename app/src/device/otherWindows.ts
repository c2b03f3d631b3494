/** Calls back when another window changes a stored key. A phone has only one. */
export function onStoredElsewhere(_key: string, _listener: () => void): void {}
