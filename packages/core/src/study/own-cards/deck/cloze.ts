import type { CardText } from '../own-card';

/** `{{c1::answer}}` or `{{c1::answer::hint}}`, with no other deletion inside it. */
const DELETION_PATTERN = /\{\{c(\d+)::((?:(?!\{\{c\d)[\s\S])*?)\}\}/g;
const MAX_NESTING_DEPTH = 3;

function createClozeCard({ front: text, back: extra }: CardText, number: string): CardText {
  const answers: string[] = [];
  let front = text;
  for (let depth = 0; depth < MAX_NESTING_DEPTH; depth += 1) {
    front = front.replace(DELETION_PATTERN, (_deletion, deletionNumber, content: string) => {
      const [answer = '', hint = '…'] = content.split('::');
      if (deletionNumber !== number) return answer;
      answers.push(answer);
      return `[${hint}]`;
    });
  }
  return { front, back: `${answers.join(', ')}\n\n${extra}`.trim() };
}

/** One card for each cloze number on the front, as in Anki, or else the note itself. */
export function expandCloze(note: CardText): CardText[] {
  const numbers = new Set(
    note.front.match(/\{\{c\d+(?=::)/g)?.map((tag) => tag.slice('{{c'.length)),
  );
  return numbers.size > 0 ? [...numbers].map((number) => createClozeCard(note, number)) : [note];
}
