/** The list with the item added, or without it if it was there. */
export function toggled<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item)
    ? items.filter((held) => held !== item)
    : [...items, item];
}
