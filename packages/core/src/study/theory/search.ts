import type { Chapter } from '../../content';
import type { Level } from '../../grid';
import { foldText } from '../../text';
import { findTerm, isWordCharacter } from './search-terms';
import { isSectionAboveLevel, splitSections, type ChapterSection } from './sections';

export interface CourseSearchResult {
  chapter: Chapter;
  section: ChapterSection;
}

interface SearchEntry extends CourseSearchResult {
  foldedChapterTitle: string;
  foldedHeading: string;
  foldedBody: string;
}

const MAX_COUNTED_MATCHES = 5;
const WEIGHTS = { partialWord: 0.2, phrase: 4, heading: 6, chapterOpening: 12, aboveLevel: 0.3 };

const entriesByChapter = new WeakMap<Chapter, SearchEntry[]>();

function getEntries(chapter: Chapter): SearchEntry[] {
  const entries =
    entriesByChapter.get(chapter) ??
    splitSections(chapter.markdown).map((section) => ({
      chapter,
      section,
      foldedChapterTitle: foldText(chapter.title),
      foldedHeading: foldText(section.title),
      foldedBody: foldText(section.markdown),
    }));
  entriesByChapter.set(chapter, entries);
  return entries;
}

/** Splits and folds the chapters ahead of the first query. */
export function prepareCourseSearch(chapters: Chapter[]): void {
  chapters.forEach(getEntries);
}

/** A whole word or its plural outweighs the start of a longer word: "Port" outranks "Portugal". */
function scoreTerm(foldedText: string, term: string): number {
  let score = 0;
  let offset = findTerm(foldedText, term);
  for (let count = 0; count < MAX_COUNTED_MATCHES && offset >= 0; count += 1) {
    const endOffset = offset + term.length;
    const pluralLength = foldedText[endOffset] === 's' ? 1 : 0;
    score += isWordCharacter(foldedText.charAt(endOffset + pluralLength)) ? WEIGHTS.partialWord : 1;
    offset = findTerm(foldedText, term, endOffset);
  }
  return score;
}

/** 0 unless every term is in the section or in its chapter's title. */
function scoreEntry(entry: SearchEntry, terms: string[]): number {
  let sectionScore = 0;
  let titleScore = 0;
  for (const term of terms) {
    const termSectionScore =
      WEIGHTS.heading * scoreTerm(entry.foldedHeading, term) + scoreTerm(entry.foldedBody, term);
    const termTitleScore = scoreTerm(entry.foldedChapterTitle, term);
    if (termSectionScore + termTitleScore === 0) return 0;
    sectionScore += termSectionScore;
    titleScore += termTitleScore;
  }

  const isTitleQuery = terms.every((term) => findTerm(entry.foldedChapterTitle, term) >= 0);
  if (isTitleQuery && entry.section.index === 0) {
    return sectionScore + WEIGHTS.chapterOpening * titleScore;
  }
  // The title alone must not list every section of its chapter.
  if (sectionScore === 0) return 0;
  const hasPhrase = terms.length > 1 && entry.foldedBody.includes(terms.join(' '));
  return sectionScore + titleScore + (hasPhrase ? WEIGHTS.phrase : 0);
}

/** Scans every section for `terms` from `parseSearchTerms`, and returns the best match first. */
export function searchCourse(
  chapters: Chapter[],
  terms: string[],
  studentLevel: Level,
): CourseSearchResult[] {
  return chapters
    .flatMap(getEntries)
    .map((entry) => {
      const weight = isSectionAboveLevel(entry.section, studentLevel) ? WEIGHTS.aboveLevel : 1;
      return { entry, score: weight * scoreEntry(entry, terms) };
    })
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .map(({ entry: { chapter, section } }) => ({ chapter, section }));
}
