import { searchKey, searchTextOf } from '@tea/core/text/searchKey';
import { gramsOfName } from './grams';

export const nameColumns = (name: string) => ({
  name,
  nameKey: searchKey(name),
  searchText: searchTextOf(name),
});

export const brandColumns = (name: string) => ({
  ...nameColumns(name),
  grams: gramsOfName(searchTextOf(name)),
});
