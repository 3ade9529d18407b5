import { splitCardSide, type DeckCard } from '@coach/core/study';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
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

/** The style of the face that looks at the student when `rotation` equals `faceDegrees`. */
function useFaceStyle(rotation: SharedValue<number>, faceDegrees: number) {
  return useAnimatedStyle(() => {
    const degrees = rotation.get() - faceDegrees;
    return {
      opacity: Math.abs(degrees) < 90 ? 1 : 0,
      transform: [{ perspective: PERSPECTIVE }, { rotateY: `${degrees}deg` }],
    };
  });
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
  const frontStyle = useFaceStyle(rotation, FRONT_DEGREES);
  const backStyle = useFaceStyle(rotation, BACK_DEGREES);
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
      <Animated.View aria-hidden={isFlipped} style={[styles.face, frontStyle]}>
        {/* The chapter's title would give some answers away. */}
        <CardFace hint="Tap to see the answer">
          <CardSide text={card.front} />
        </CardFace>
      </Animated.View>
      <Animated.View aria-hidden={!isFlipped} style={[styles.face, styles.back, backStyle]}>
        {isRevealed && (
          <CardFace chapterId={card.chapterId} background="accentTint" hint="Did you know it?">
            <Text colour="muted" align="center">
              {splitCardSide(card.front).lead}
            </Text>
            <CardSide text={card.back} />
          </CardFace>
        )}
      </Animated.View>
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
