const collator = new Intl.Collator('ar', { numeric: true });

export const sortByName = <Item extends { name: string }>(items: readonly Item[]): Item[] =>
  [...items].sort((first, second) => collator.compare(first.name, second.name));
