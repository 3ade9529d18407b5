import { ApiError, type GradeTastingRequest, type GradeTastingResponse } from '@coach/core/api';
import { MIN_VINTAGE } from '@coach/core/grid';
import { referenceKey, type WineReveal } from '@coach/core/wine';
import { getLatestCurrentYear } from '../clock';
import { computeSha256 } from '../secrets';
import type { AnswerKeyCache } from './answer-key-cache';
import type { AnswerKeyInput, Examiner } from './examiner';
import { normaliseWine } from './normalise-wine';
import { buildAnswerKeyPrompt } from './prompts/answer-key';

function createAnswerKeyInput(reveal: WineReveal): AnswerKeyInput {
  const year = getLatestCurrentYear();
  if (reveal.vintage && reveal.vintage > year) {
    const fields = { 'wine.vintage': `Enter a vintage from ${MIN_VINTAGE} to ${year}.` };
    throw new ApiError('invalid_request', { fields });
  }
  const wine = normaliseWine(reveal);
  return { wine, year, reference: referenceKey(wine, year) };
}

/** Hashes all that the model is shown, so a new year, model, style or prompt gives new keys. */
function computeKeyId(modelVersion: string, input: AnswerKeyInput): string {
  const { systemMessageHash, userMessage } = buildAnswerKeyPrompt(input);
  return computeSha256(JSON.stringify([modelVersion, systemMessageHash, userMessage]));
}

export async function gradeTasting(
  examiner: Examiner,
  keyCache: AnswerKeyCache,
  request: GradeTastingRequest,
  signal: AbortSignal,
): Promise<GradeTastingResponse> {
  const input = createAnswerKeyInput(request.wine);
  const keyId = computeKeyId(examiner.source.modelVersion, input);
  const createKey = async () => examiner.writeAnswerKey(input, signal);
  const { answerKey, pendingWrite } = await keyCache.getOrCreateKey(keyId, createKey, signal);
  const [focusPoints] = await Promise.all([
    examiner.writeFocusPoints({ ...request, answerKey, year: input.year }, signal),
    pendingWrite,
  ]);
  return { ...examiner.source, answerKey, keyId, focusPoints };
}
