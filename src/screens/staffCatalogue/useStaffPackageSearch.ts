import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { usePagedQuery, type PagedQuery } from '../../hooks/usePagedQuery';
import {
  api,
  type ListStaffPackagesApiResponse,
} from '../../services/api/generatedApi';

const SEARCH_DEBOUNCE_MS = 250;

interface StaffPackageSearch {
  searchText: string;
  setSearchText: (text: string) => void;
  query: PagedQuery<ListStaffPackagesApiResponse>;
}

export function useStaffPackageSearch(active?: boolean): StaffPackageSearch {
  const [searchText, setSearchText] = useState('');
  const [debouncedText] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);
  // Clearing skips the delay, or a search without results would look like an empty catalogue.
  const search = searchText === '' ? '' : debouncedText;
  const query = usePagedQuery(api.endpoints.listStaffPackages, {
    search: search || undefined,
    active,
  });
  return { searchText, setSearchText, query };
}
