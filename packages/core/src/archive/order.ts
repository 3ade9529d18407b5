export interface ArchiveOrderKeys {
  id: string;
  createdAt: string;
  glass?: { number: number };
}

/** Newest first. A flight shares `createdAt` with its glasses, which follow it by number. */
export function compareArchiveItems(a: ArchiveOrderKeys, b: ArchiveOrderKeys): number {
  if (a.createdAt !== b.createdAt) return a.createdAt > b.createdAt ? -1 : 1;
  return (a.glass?.number ?? 0) - (b.glass?.number ?? 0) || (a.id < b.id ? -1 : 1);
}
