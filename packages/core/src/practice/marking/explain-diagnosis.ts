import { FIELD_LABELS, formatValue } from '../../grid';
import { formatList } from '../../text';
import type { TellingCall } from '../../wine';
import { formatClues, getLookAlikeTips } from '../clues';
import type { Assessment, NoteDiagnosis, Verdict } from './diagnose-note';

const MAX_LISTED_COUNT = 3;

export interface DiagnosisText {
  headline: string;
  message: string;
  /** The calls that would have led to the true wine, the most decisive first. */
  corrections: { label: string; text: string }[];
}

const HEADLINES: Record<Verdict, string> = {
  sound: 'Your palate found the wine, and you named it',
  described: 'Your palate found the wine',
  misdescribed: 'Your note describes another wine',
  originMissed: 'Right grape. Now place it',
  noConclusion: 'Your note had the answer in it',
  closeCall: 'A fair guess between close wines',
  reasoningError: 'Your palate found the wine. The reasoning slipped',
  unsupportedAnswer: "Right grape, but your note doesn't make the case",
  palateError: 'You reasoned well. The tasting misled you',
  palateAndConclusionError: 'Start with the tasting',
  missingEvidence: "Your note doesn't single this wine out",
};

function describeGuess({ guess, trueStyle }: Assessment): string[] {
  if (!guess) return [];
  const tips = getLookAlikeTips(trueStyle, guess.style).slice(0, 1);
  const clueText = formatClues(guess.clues);
  if (clueText === '') return tips;
  return [`You found ${clueText}, which you wouldn't expect of ${guess.style.name}.`, ...tips];
}

function writeSentences(assessment: Assessment): string[] {
  const { verdict, trueStyle, bestFit } = assessment;
  const fit =
    bestFit === trueStyle
      ? `Your note describes ${trueStyle.name}.`
      : `Your note puts ${trueStyle.name} on the shortlist.`;
  const misfit = `Your note reads more like ${bestFit.name} than ${trueStyle.name}.`;
  const tips = getLookAlikeTips(trueStyle, bestFit).slice(0, 1);

  switch (verdict) {
    case 'sound':
      return [fit, 'Your conclusion followed from it.'];
    case 'described':
      return [fit];
    case 'misdescribed':
      return [misfit, ...tips];
    case 'originMissed':
      return [
        fit,
        ...describeGuess(assessment),
        'Let ripeness, acidity and oak choose the region.',
      ];
    case 'noConclusion':
      return [fit, 'Commit to a grape next time: a wrong guess costs no more than a blank.'];
    case 'closeCall':
      return [
        fit,
        'It is close to your own answer too, so neither palate nor reasoning was far out.',
        ...describeGuess(assessment),
      ];
    case 'reasoningError':
      return [
        fit,
        ...describeGuess(assessment),
        'Before you conclude, read your note back and test your answer against each call.',
      ];
    case 'unsupportedAnswer':
      return [misfit, ...tips, 'Your instinct was good, but the calls earn most of the marks.'];
    case 'palateError':
      return [
        misfit,
        'Your conclusion followed from what you wrote, so it is the calls that need work.',
        ...tips,
      ];
    case 'palateAndConclusionError':
      return [misfit, ...tips, 'Get the calls right first, then name a grape that explains them.'];
    case 'missingEvidence':
      return [misfit, 'No wrong call led you there: the two have much in common.', ...tips];
  }
}

function describeCorrection({ field, call, expected }: TellingCall) {
  const studentCall = call ? `you called ${formatValue(call)}` : 'you left it blank';
  return { label: FIELD_LABELS[field], text: `${formatValue(expected)}, where ${studentCall}` };
}

function listCorrections({ tellingCalls }: Assessment): DiagnosisText['corrections'] {
  const { calls, missedAromas, misleadingAromas } = tellingCalls;
  return [
    ...calls.slice(0, MAX_LISTED_COUNT).map(describeCorrection),
    { label: 'Look for', text: formatList(missedAromas.slice(0, MAX_LISTED_COUNT)) },
    { label: 'Think again about', text: formatList(misleadingAromas.slice(0, MAX_LISTED_COUNT)) },
  ].filter(({ text }) => text !== '');
}

/** The diagnosis in a tutor's words. */
export function explainDiagnosis({ assessment }: NoteDiagnosis): DiagnosisText {
  if (!assessment) {
    return {
      headline: 'The classics nearest to your note',
      message: "The style guide doesn't have this exact wine, so it can't say how close you came.",
      corrections: [],
    };
  }
  return {
    headline: HEADLINES[assessment.verdict],
    message: writeSentences(assessment).join(' '),
    corrections: assessment.verdict === 'sound' ? [] : listCorrections(assessment),
  };
}
