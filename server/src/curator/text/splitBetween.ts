/** Splits `items` into groups, between each pair of neighbors for which `isBoundary` holds. */
export function splitBetween<T extends object>(
  items: T[],
  isBoundary: (previous: T, next: T) => boolean,
): [T, ...T[]][] {
  const groups: [T, ...T[]][] = [];
  items.forEach((item, index) => {
    const previous = items[index - 1];
    if (previous && !isBoundary(previous, item)) groups.at(-1)?.push(item);
    else groups.push([item]);
  });
  return groups;
}
