import type { DrillKind } from '@coach/core/practice';
import { randomUUID } from 'expo-crypto';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

/** The path of a new round. It changes once a visit, so that a double tap opens one round. */
export function useRoundPath(kind: DrillKind): string {
  const [id, setId] = useState(randomUUID);
  useFocusEffect(useCallback(() => setId(randomUUID()), []));
  return `/drill/${id}?kind=${kind}`;
}
