/** Returns "10+" for a list that has more rows than the `count` that it has loaded. */
export function formatPagedCount({ count, hasMore }) {
  return hasMore ? `${count}+` : String(count);
}
