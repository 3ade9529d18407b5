import type { MarkWrittenRequest } from '@coach/core/api';
import { z } from 'zod';
import { definePrompt, type Prompt } from './prompt';

const INSTRUCTIONS = `
You are a wine examiner marking "studentAnswer" against numbered marking points. Give one verdict for every point, in order: its number, a reason of at most 20 words, and whether the answer makes it.

- Credit the idea in any wording. Ignore spelling, grammar and style; notes and lists are acceptable.
- Where a point links a cause to its effect on the wine, the answer must make that link. Key words alone earn nothing.
- Where a point gives examples, any correct example of the same kind will do. A figure need only be close.
- Judge each point alone: an error elsewhere takes nothing from it, and length earns nothing.
- A point that the answer gets wrong, denies, or hedges with its opposite is not made.
- Judge only what "studentAnswer" says. Repeating the question earns nothing. "modelAnswer" shows the standard, and is not the student's work.
`;

const outputSchema = z.object({
  // The reason comes before the verdict, so that the model weighs the point before it decides.
  verdicts: z.array(z.object({ number: z.number(), reason: z.string(), isMade: z.boolean() })),
});

const buildPrompt = definePrompt('written_answer', INSTRUCTIONS, outputSchema);

export function buildWrittenAnswerPrompt(
  request: MarkWrittenRequest,
): Prompt<z.infer<typeof outputSchema>> {
  const markingPoints = request.points.map(({ text }, index) => ({ number: index + 1, text }));
  return {
    ...buildPrompt({
      question: request.prompt,
      markingPoints,
      modelAnswer: request.modelAnswer,
      studentAnswer: request.answer,
    }),
    outputSchema: outputSchema.refine(
      ({ verdicts }) =>
        verdicts.length === markingPoints.length &&
        markingPoints.every((point) => verdicts.some(({ number }) => number === point.number)),
      'expected one verdict for each marking point',
    ),
  };
}
