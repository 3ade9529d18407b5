import { isVisibleAtLevel, type Level } from '../grid';
import type { ContentPack } from './pack';

/** The part of `pack` that a student of `level` sees. */
export function selectCourse(pack: ContentPack, level: Level): ContentPack {
  const isVisible = (item: { level: Level }) => isVisibleAtLevel(item.level, level);
  return {
    version: pack.version,
    chapters: pack.chapters.filter(isVisible).sort((a, b) => a.order - b.order),
    facts: pack.facts.filter(isVisible),
    cards: pack.cards.filter(isVisible),
    mcqs: pack.mcqs.filter(isVisible),
    writtenQs: pack.writtenQs.filter(isVisible),
  };
}
