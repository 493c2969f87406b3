import { useEffect, useRef } from 'react';
import { api, type EnquiryCounts } from '../../services/api/generatedApi';
import { useToday } from '../device/useServerTime';
import { useQuery } from './useQuery';

/** For staff screens. Refetches at midnight, when follow-ups fall due without a server event. */
export function useEnquiryCounts(): EnquiryCounts | undefined {
  const today = useToday();
  const fetchedDateRef = useRef(today);
  const fetchCounts = api.usePrefetch('getEnquiryCounts', { force: true });
  useEffect(() => {
    if (fetchedDateRef.current === today) return;
    fetchedDateRef.current = today;
    void fetchCounts();
  }, [today, fetchCounts]);
  return useQuery(api.endpoints.getEnquiryCounts, undefined).data;
}

/** The new enquiries and the follow-ups that are due. */
export function usePendingEnquiryCount(): number {
  const counts = useEnquiryCounts();
  return counts ? counts.newCount + counts.dueCount : 0;
}
