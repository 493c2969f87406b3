import { useState, type ReactNode } from 'react';
import { SearchField } from '../../../components/forms/SearchField';
import type { Hotel } from '../../../services/api/generatedApi';

const MAX_UNSEARCHED_HOTEL_COUNT = 6;

interface HotelSearch {
  /** Render this above the list. A short list has none. */
  searchField: ReactNode;
  text: string;
  matchingHotels: Hotel[];
}

export function useHotelSearch(hotels: Hotel[]): HotelSearch {
  const [text, setText] = useState('');
  const words = text.toLowerCase().split(/\s+/);
  return {
    text,
    searchField: (hotels.length > MAX_UNSEARCHED_HOTEL_COUNT ||
      text !== '') && (
      <SearchField
        placeholder="Search hotels or places"
        value={text}
        onChangeText={setText}
      />
    ),
    matchingHotels: hotels.filter(({ name, location }) =>
      words.every((word) => `${name} ${location}`.toLowerCase().includes(word)),
    ),
  };
}
