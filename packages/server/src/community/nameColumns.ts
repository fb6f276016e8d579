import { searchKey, searchTextOf } from '@tea/core/text/searchKey';

export const nameColumns = (name: string) => ({
  name,
  nameKey: searchKey(name),
  searchText: searchTextOf(name),
});
