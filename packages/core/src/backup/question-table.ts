import { isPlainObject, toCanonicalJson } from './canonical-json';

// Every attempt holds its own copy of each question. A file stores each distinct question once,
// and replaces every `question` property with a reference to it.

/** The question's index in the table, then the table's index of each option in the order shown. */
type QuestionReference = [questionIndex: number, ...optionIndexes: number[]];

interface Choices {
  options: string[];
  correctIndex: number;
}

function hasChoices(question: unknown): question is Choices {
  return isPlainObject(question) && Array.isArray(question.options);
}

function reorderOptions({ options, correctIndex, ...rest }: Choices, optionIndexes: number[]) {
  return {
    ...rest,
    options: optionIndexes.map((index) => options[index]),
    correctIndex: optionIndexes.indexOf(correctIndex),
  };
}

function getAlphabeticalOrder(options: string[]): number[] {
  return [...options.entries()]
    .sort(([, a], [, b]) => (a < b ? -1 : Number(a > b)))
    .map(([index]) => index);
}

export function createQuestionTable() {
  const indexesByJson = new Map<string, number>();

  function addQuestion(question: unknown): number {
    const json = toCanonicalJson(question);
    const index = indexesByJson.get(json) ?? indexesByJson.size;
    indexesByJson.set(json, index);
    return index;
  }

  function createReference(question: unknown): QuestionReference {
    if (!hasChoices(question)) return [addQuestion(question)];
    const order = getAlphabeticalOrder(question.options);
    const optionIndexes = question.options.map((_option, index) => order.indexOf(index));
    return [addQuestion(reorderOptions(question, order)), ...optionIndexes];
  }

  return {
    /** A replacer for JSON.stringify. */
    replaceQuestion: (key: string, value: unknown) =>
      key === 'question' && isPlainObject(value) ? createReference(value) : value,
    listQuestionJson: () => [...indexesByJson.keys()],
  };
}

/** A reviver for JSON.parse. A dangling reference leaves no question, which fails validation. */
export function createQuestionReviver(questions: unknown[]) {
  return (key: string, value: unknown): unknown => {
    if (key !== 'question' || !Array.isArray(value)) return value;
    const [questionIndex, ...optionIndexes] = value as QuestionReference;
    const question = questions[questionIndex];
    return hasChoices(question) ? reorderOptions(question, optionIndexes) : question;
  };
}
