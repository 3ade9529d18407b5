import { useState } from 'react';
import { useCourse } from '../../components/content/course';
import { LoadingScreen } from '../../ui/screen';
import { ExtraRoundScreen } from './cards/extra-round-screen';

/** Round after round of the student's own cards. */
export function OwnCardsStudyScreen() {
  const course = useCourse();
  const [roundIndex, setRoundIndex] = useState(0);
  if (!course) return <LoadingScreen title="My cards" />;
  return (
    <ExtraRoundScreen
      key={roundIndex}
      course={course}
      isOwnCardsOnly
      onMoreCards={() => setRoundIndex(roundIndex + 1)}
    />
  );
}
