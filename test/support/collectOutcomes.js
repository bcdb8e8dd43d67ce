/** Resolves to the sorted outcomes of concurrent commands: 'ok' or the error code. */
export async function collectOutcomes(promises) {
  const results = await Promise.allSettled(promises);
  return results.map(({ status, reason }) => (status === 'fulfilled' ? 'ok' : reason.code)).sort();
}
