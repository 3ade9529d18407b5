import Constants from 'expo-constants';
import { TextScreen } from './text-screen';

const SECTIONS = [
  {
    title: 'An independent study aid',
    paragraphs: [
      'Wine Tasting Exam Coach has no link to any certification body, and uses none of their text or questions. Where it differs from your syllabus or your teacher, follow them.',
    ],
  },
  {
    title: 'AI can be wrong',
    paragraphs: [
      'AI grading may contain errors and does not guarantee an exam result.',
      'An answer key describes a typical bottle of the wine that you reveal. No one has tasted the one in your glass, so yours may rightly differ.',
    ],
  },
  {
    title: 'Who wrote the course',
    paragraphs: [
      'The course and the wine reference were written and checked by AI models. No qualified wine educator has reviewed them yet.',
      'If a question, a card or an answer key looks wrong, flag it where you see it.',
    ],
  },
  {
    title: 'Taste responsibly',
    paragraphs: ['This app is for people of legal drinking age. Spit, as you would in the exam.'],
  },
  { title: 'Version', paragraphs: [Constants.expoConfig?.version ?? 'Unknown'] },
];

export function AboutScreen() {
  return <TextScreen title="About" sections={SECTIONS} />;
}
