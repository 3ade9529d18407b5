import type { DrillKind } from '@coach/core/practice';
import { useNewRecordId } from '../../../components/records/use-new-record-id';

/** The path of a new round. */
export function useRoundPath(kind: DrillKind): string {
  return `/drill/${useNewRecordId()}?kind=${kind}`;
}
