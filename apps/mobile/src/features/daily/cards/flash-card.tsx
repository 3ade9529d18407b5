import { splitCardSide, type DeckCard } from '@coach/core/study';
import { useRef, useState } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { announceMessage } from '../../../ui/announcer';
import { DOUBLE_TAP_MS } from '../../../ui/double-tap-guard';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { CardFace } from '../card-face';

const FLIP_TIMING = { duration: 240, reduceMotion: ReduceMotion.System };
const PERSPECTIVE = 1600;
const FRONT_DEGREES = 0;
const BACK_DEGREES = 180;
const MAX_TITLE_LENGTH = 240;

interface RotatingFaceProps extends Pick<ViewProps, 'aria-hidden' | 'style' | 'children'> {
  rotation: SharedValue<number>;
  /** The value of `rotation` at which this face looks at the student. */
  faceDegrees: number;
}

function RotatingFace({ rotation, faceDegrees, style, ...props }: RotatingFaceProps) {
  const rotationStyle = useAnimatedStyle(() => {
    const degrees = rotation.get() - faceDegrees;
    return {
      opacity: Math.abs(degrees) < 90 ? 1 : 0,
      transform: [{ perspective: PERSPECTIVE }, { rotateY: `${degrees}deg` }],
    };
  });
  return <Animated.View style={[styles.face, style, rotationStyle]} {...props} />;
}

function CardSide({ text }: { text: string }) {
  const { lead, detail } = splitCardSide(text);
  return (
    <>
      <Text variant={lead.length > MAX_TITLE_LENGTH ? 'heading' : 'title'} align="center">
        {lead}
      </Text>
      {detail !== '' && <Text style={styles.detail}>{detail}</Text>}
    </>
  );
}

interface FlashCardProps {
  card: DeckCard;
  /** The answer has been seen, whichever side is up now. */
  isRevealed: boolean;
  onReveal: () => void;
}

export function FlashCard({ card, isRevealed, onReveal }: FlashCardProps) {
  const [isFlipped, setIsFlipped] = useState(isRevealed);
  const rotation = useSharedValue<number>(isFlipped ? BACK_DEGREES : FRONT_DEGREES);
  const flippedAtMs = useRef(-Infinity);

  function flipCard() {
    if (performance.now() - flippedAtMs.current < DOUBLE_TAP_MS) return;
    flippedAtMs.current = performance.now();
    rotation.set(withTiming(isFlipped ? FRONT_DEGREES : BACK_DEGREES, FLIP_TIMING));
    announceMessage(isFlipped ? card.front : card.back);
    setIsFlipped(!isFlipped);
    onReveal();
  }

  return (
    <Touchable onPress={flipCard} style={styles.card}>
      <RotatingFace rotation={rotation} faceDegrees={FRONT_DEGREES} aria-hidden={isFlipped}>
        {/* The chapter's title would give some answers away. */}
        <CardFace hint="Tap to see the answer">
          <CardSide text={card.front} />
        </CardFace>
      </RotatingFace>
      {isRevealed && (
        <RotatingFace
          rotation={rotation}
          faceDegrees={BACK_DEGREES}
          aria-hidden={!isFlipped}
          style={styles.back}
        >
          <CardFace chapterId={card.chapterId} background="accentTint" hint="Did you know it?">
            <Text colour="muted" align="center">
              {splitCardSide(card.front).lead}
            </Text>
            <CardSide text={card.back} />
          </CardFace>
        </RotatingFace>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row' },
  detail: { alignSelf: 'center' },
  face: { width: '100%' },
  // Overlaps the front while staying in the layout, so the card is as tall as its taller face.
  back: { marginLeft: '-100%' },
});
