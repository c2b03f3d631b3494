import { LRUCache } from 'lru-cache';
import type { Assistant, KnowledgePassage } from '@support/domain';
import { perServer, type Scope } from '../../core';
import { listEditions, pace, readPassages, type SourceEdition } from '../knowledge';
import { listExamples } from './examples';
import { PassageIndex } from './ranking/passageIndex';
import type { Lesson, Library } from './ranking/rank';

const CACHE_BYTES = 96 * 1024 * 1024;
const IDLE_MS = 60 * 60_000;

interface Shelf {
  index: PassageIndex;
  passages: Map<string, KnowledgePassage>;
  /** By the example's id. */
  lessons: Map<string, Lesson>;
}

interface Entry {
  /** Which version of each source it holds. Checking it against the database catches another server's changes. */
  edition: string;
  shelf: Promise<Shelf>;
}

const shelves = perServer(
  () =>
    new LRUCache<string, Entry>({
      maxSize: CACHE_BYTES,
      ttl: IDLE_MS,
      ttlAutopurge: true,
      updateAgeOnGet: true,
    }),
);

async function fillShelf(scope: Scope, editions: SourceEdition[]): Promise<Shelf> {
  const breathe = pace();
  const passages = new Map<string, KnowledgePassage>();
  for (const edition of editions) {
    for (const passage of await readPassages(scope, edition)) passages.set(passage.passageId, passage);
    await breathe();
  }
  return { index: await PassageIndex.build([...passages.values()]), passages, lessons: new Map() };
}

async function shelfOf(scope: Scope, { id, sourceIds }: Assistant): Promise<Shelf> {
  const cache = shelves(scope.services);
  const editions = await listEditions(scope, sourceIds);
  const edition = editions.map((source) => `${source.id} ${source.version}`).join();
  const cached = cache.get(id);
  if (cached?.edition === edition) return cached.shelf;

  const entry = { edition, shelf: fillShelf(scope, editions) };
  cache.set(id, entry, { size: 1 });
  try {
    const shelf = await entry.shelf;
    // A copy, because the cache takes a new size only with a new value.
    if (cache.peek(id) === entry)
      cache.set(id, { ...entry }, { size: Math.min(shelf.index.size, CACHE_BYTES) });
    return shelf;
  } catch (error) {
    cache.delete(id);
    throw error;
  }
}

/** The assistant's passages and examples as they stand now. Never call it inside a transaction: it may take a while. */
export async function openLibrary(scope: Scope, assistant: Assistant): Promise<Library> {
  const shelf = await shelfOf(scope, assistant);
  const breathe = pace();
  const lessons = new Map<string, Lesson>();
  for (const { id, passageId, question, outcome } of await listExamples(scope, assistant.id)) {
    const passage = shelf.passages.get(passageId);
    if (!passage) continue;
    const features = shelf.lessons.get(id)?.features ?? shelf.index.featuresOf(question);
    lessons.set(id, { passage, features, isDiscarded: outcome === 'discarded' });
    await breathe();
  }
  shelf.lessons = lessons;
  return { index: shelf.index, lessons: [...lessons.values()] };
}
