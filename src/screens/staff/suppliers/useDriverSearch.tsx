import { useState, type ReactNode } from 'react';
import { SearchField } from '../../../components/forms/SearchField';
import type { ListedDriver } from '../../../services/api/generatedApi';

const MAX_UNSEARCHED_DRIVER_COUNT = 6;

interface DriverSearch {
  /** Render this above the list. A short list has none. */
  searchField: ReactNode;
  matchingDrivers: ListedDriver[];
}

export function useDriverSearch(drivers: ListedDriver[]): DriverSearch {
  const [text, setText] = useState('');
  const words = text.toLowerCase().split(/\s+/);
  return {
    searchField: (drivers.length > MAX_UNSEARCHED_DRIVER_COUNT ||
      text !== '') && (
      <SearchField
        placeholder="Search drivers or vehicles"
        value={text}
        onChangeText={setText}
      />
    ),
    matchingDrivers: drivers.filter(({ name, phone, vehicle }) => {
      const searchText = [name, phone, vehicle].join(' ').toLowerCase();
      return words.every((word) => searchText.includes(word));
    }),
  };
}
