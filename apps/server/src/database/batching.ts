import DataLoader from 'dataloader';

/** Small enough that the first requests of a burst go on while the later ones are still read. */
const MAX_BATCH_SIZE = 25;

/**
 * Joins the calls made in one turn of the event loop into one query, because a round trip costs
 * more CPU than the rows that it carries. `runBatch` returns one result for each input, in order.
 */
export function createBatchedQuery<Input, Result>(
  runBatch: (inputs: readonly Input[]) => Promise<Result[]>,
): (input: Input) => Promise<Result> {
  const loader = new DataLoader(runBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: setImmediate,
  });
  return (input) => loader.load(input);
}
