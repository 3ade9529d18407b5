import type { ReactNode } from 'react';

/** What surrounds the facts, cards or questions of a step. */
export interface StepFrame {
  title: string;
  /** Shown above the content. */
  banner: ReactNode;
  /** The main button once the step is done. */
  finishAction: { label: string; onPress: () => void };
}
