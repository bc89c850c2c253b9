/** Sets one side of a conversion. Selecting the value of the other side swaps the two. */
export function selectInPair<Value>(
  { from, to }: { from: Value; to: Value },
  side: 'from' | 'to',
  value: Value,
): { from: Value; to: Value } {
  if (side === 'from') {
    return { from: value, to: value === to ? from : to };
  }
  return { from: value === from ? to : from, to: value };
}
