// A name can hold a word only if it has each of the word's runs of three letters. An index on
// these runs finds it with no database extension, whatever the database's locale.

const LONGEST = 3;

function runsOf(text: string, length: number) {
  const letters = [...text];
  if (letters.length <= length) return [text];
  return letters.slice(length - 1).map((_, start) => letters.slice(start, start + length).join(''));
}

export const gramsOfName = (searchText: string) => [
  ...new Set([1, 2, LONGEST].flatMap((length) => runsOf(searchText, length))),
];

export const gramsOfWords = (words: string[]) => words.flatMap((word) => runsOf(word, LONGEST));
