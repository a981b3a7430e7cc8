export function sumBytes<Item>(items: Item[], getByteCount: (item: Item) => number): number {
  return items.reduce((total, item) => total + getByteCount(item), 0);
}
