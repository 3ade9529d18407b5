import type { ModelConfig } from '../config';
import type { Examiner } from './examiner';
import { createModelClient } from './model-client';
import { buildAnswerKeyPrompt } from './prompts/answer-key';
import { buildFocusPointsPrompt } from './prompts/focus-points';
import { buildLabelPrompt } from './prompts/label';
import { buildWrittenAnswerPrompt } from './prompts/written-answer';

export function createModelExaminer(config: ModelConfig): Examiner {
  const client = createModelClient(config);
  return {
    source: { modelVersion: config.MODEL_NAME, sourceLabel: 'the AI examiner' },
    writeAnswerKey: (input, signal) => client.runPrompt(buildAnswerKeyPrompt(input), signal),
    readLabel: (jpeg, signal) => client.runPrompt(buildLabelPrompt(jpeg), signal),
    async writeFocusPoints(input, signal) {
      const { focusPoints } = await client.runPrompt(buildFocusPointsPrompt(input), signal);
      return focusPoints;
    },
    async findMadePoints(input, signal) {
      const { verdicts } = await client.runPrompt(buildWrittenAnswerPrompt(input), signal);
      return verdicts.filter((verdict) => verdict.isMade).map((verdict) => verdict.number - 1);
    },
  };
}
