import { useState } from 'react';

/** Returns a function that hands a promise's rejection to the screen's error boundary. */
export function useErrorBoundary(): (error: unknown) => void {
  const [error, setError] = useState<unknown>();
  if (error) throw new Error('a database read failed', { cause: error });
  return setError;
}
