import { randomUUID } from 'expo-crypto';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

/** Changes each time the screen gains focus, so that a double tap opens one new record. */
export function useNewRecordId(): string {
  const [id, setId] = useState(randomUUID);
  useFocusEffect(useCallback(() => setId(randomUUID()), []));
  return id;
}
