import { MIN_ANSWER_LENGTH } from '@coach/core/content';
import { getPaperTitle, isLongEnoughToMark } from '@coach/core/exams';
import type { MarkableAnswer } from '@coach/core/study';
import { useLocalSearchParams } from 'expo-router';
import { FlagButton } from '../../../components/content/flag-button';
import { AnswerOutcome } from '../../../components/written/answer-outcome';
import { AnswerSection } from '../../../components/written/answer-section';
import { WrittenPrompt } from '../../../components/written/written-prompt';
import { paperAnswers, toPaperAnswer } from '../../../store/paper-answers';
import { Banner } from '../../../ui/banner';
import { LoadingScreen, Screen } from '../../../ui/screen';
import { MissingPaperScreen } from '../missing-paper-screen';
import { useSubmittedPaper } from './use-submitted-paper';

function UnansweredOutcome({ question, answer }: Pick<MarkableAnswer, 'question' | 'answer'>) {
  const reason =
    answer === '' ? 'You left this blank' : `This is under ${MIN_ANSWER_LENGTH} characters`;
  return (
    <>
      <Banner message={`${reason}, so it scored 0.`} />
      {answer !== '' && <AnswerSection title="Your answer" answer={answer} />}
      <AnswerSection title="Model answer" answer={question.modelAnswer} />
    </>
  );
}

export function WrittenAnswerScreen() {
  const { questionId } = useLocalSearchParams<{ questionId: string }>();
  const paper = useSubmittedPaper();
  if (paper === undefined) return <LoadingScreen title="Written answer" />;
  const answer = paper?.writtenAnswers.find(({ question }) => question.id === questionId);
  if (!paper || !answer) return <MissingPaperScreen />;
  return (
    <Screen
      // A mark that arrives is read from the top.
      key={answer.mark?.score}
      title="Written answer"
      headerAction={<FlagButton isIconOnly kind="question" itemId={questionId} />}
    >
      <WrittenPrompt question={answer.question} caption={getPaperTitle(paper)} />
      {isLongEnoughToMark(answer) ? (
        <AnswerOutcome repository={paperAnswers} record={toPaperAnswer(paper, answer)} />
      ) : (
        <UnansweredOutcome {...answer} />
      )}
    </Screen>
  );
}
