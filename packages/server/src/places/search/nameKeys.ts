import { searchKey } from '@tea/core/text/searchKey';

// "ال", and the ways in which it is written in Latin letters: Al Ain, Ash Shariqah, Adh Dhayd.
const ARTICLE = /^ال|^(?:[ae]l|a[dnrstz]h?)$/;

const wordsOf = (text: string) =>
  text
    .split(/[\s\-()/.]+/)
    .map(searchKey)
    .filter(Boolean);

const withoutArticles = (words: string[]) =>
  words.map((word) => word.replace(ARTICLE, '')).filter(Boolean);

/** A name is found by the beginning of any of its words, with or without their articles. */
export function nameKeys(name: string): string[] {
  const words = wordsOf(name);
  const bare = withoutArticles(words);
  return [words.join(''), ...bare.map((_, start) => bare.slice(start).join(''))];
}

/** What a name's key must begin with. The part after a comma is the street or the emirate. */
export function queryKey(query: string): string {
  const words = wordsOf(query.replace(/[,،].*/, ''));
  return withoutArticles(words).join('') || words.join('');
}
