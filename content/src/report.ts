import { TOPICS, type ContentPack, type Mcq } from '@coach/core/content';
import { LEVELS, type Level } from '@coach/core/grid';
import { countWords } from './count-words';
import { scoreGuesser } from './guessers';

/** Each table maps a row's name to its columns, which is the form that `console.table` takes. */
export function createReport(pack: ContentPack) {
  const topicRows = TOPICS.map(
    (topic) => [topic, countByLevel(pack.mcqs.filter((mcq) => mcq.topic === topic))] as const,
  );
  const chapterRows = pack.chapters.map(({ id, markdown }) => {
    const isInChapter = (item: { chapterId: string }) => item.chapterId === id;
    const mcqs = pack.mcqs.filter(isInChapter);
    const row = {
      words: countWords(markdown),
      facts: pack.facts.filter(isInChapter).length,
      cards: pack.cards.filter(isInChapter).length,
      mcqs: mcqs.length,
      written: pack.writtenQs.filter(isInChapter).length,
      ...scoreGuessers(mcqs),
    };
    return [id, row] as const;
  });
  return {
    items: {
      chapters: countByLevel(pack.chapters),
      facts: countByLevel(pack.facts),
      cards: countByLevel(pack.cards),
      mcqs: countByLevel(pack.mcqs),
      written: countByLevel(pack.writtenQs),
    },
    topics: Object.fromEntries(topicRows),
    chapters: Object.fromEntries(chapterRows),
    guessers: scoreGuessers(pack.mcqs),
  };
}

function countByLevel(items: { level: Level }[]): Record<string, number> {
  const counts = LEVELS.map(
    (level) => [level, items.filter((item) => item.level === level).length] as const,
  );
  return { ...Object.fromEntries(counts), total: items.length };
}

function scoreGuessers(mcqs: Mcq[]) {
  return {
    longest: Math.round(scoreGuesser(mcqs, 'longest')),
    shortest: Math.round(scoreGuesser(mcqs, 'shortest')),
  };
}
