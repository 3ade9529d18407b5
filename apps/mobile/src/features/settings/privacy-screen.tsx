import { TextScreen } from './text-screen';

// docs/privacy.md states the same facts; change both together.
const SECTIONS = [
  {
    title: 'What stays on this phone',
    paragraphs: [
      'Your tastings, transcripts, grades, quizzes, flash cards and progress are stored here, not on our server. The app has no adverts and no trackers.',
      "An iPhone's own backup, to iCloud or a computer, includes them. Android's does not. A backup or export that you save from the app goes only where you send it.",
    ],
  },
  {
    title: 'What your account holds',
    paragraphs: [
      'Our server keeps your name, e-mail address, year of birth and school, a hash of your password, and your level, exam date, reminder times and choice about AI marking. It counts your requests, to limit misuse.',
      'When you flag something as wrong, it keeps what you flagged and your comment.',
      'The app also asks it for course updates when it starts. Like any server, it sees your IP address.',
    ],
  },
  {
    title: 'Only with AI marking on',
    paragraphs: [
      'Grading a tasting sends your grid, its level and the wine. Scanning a label sends the photo. Marking a written answer sends the question and your answer.',
      'Our server passes these to an AI model without your name or address, and stores none of them. It keeps only the answer key, with no link to you.',
    ],
  },
  {
    title: 'Your voice',
    paragraphs: [
      'We never receive your voice or your transcript. Speech becomes text on the phone. If your phone or browser would send the audio to its own maker instead, the app asks you first.',
    ],
  },
  {
    title: 'Leaving',
    paragraphs: [
      'Signing out erases nothing. Deleting your account, in Settings, removes it from our server and erases its work on this phone. Earlier backups, ours or your own, keep their copy until they are deleted.',
    ],
  },
];

export function PrivacyScreen() {
  return <TextScreen title="Privacy" sections={SECTIONS} />;
}
