/** Returns how often each distinct item occurs, keyed by item. */
export function countItems(items) {
  const counts = {};
  for (const item of items) counts[item] = (counts[item] ?? 0) + 1;
  return counts;
}
