import { useState } from 'react';
import { canPayInParts } from '../../../server/src/shared/paymentTerms';
import { skipToken, useQuery, type Query } from '../../hooks/queries/useQuery';
import type { BookingParams } from '../../routes/booking';
import { api, type PaymentOptions } from '../../services/api/generatedApi';

interface PaymentPart {
  /** Undefined when all that is due is paid at once. */
  partPaise: number | undefined;
  setPartPaise: (amountPaise: number) => void;
  /** The offers for `partPaise`. */
  partQuery: Query<PaymentOptions>;
}

export function usePaymentPart(
  { bookingId, partPaise: initialPaise }: BookingParams['PaymentOptions'],
  fullOptions: PaymentOptions,
): PaymentPart {
  const [chosenPaise, setPartPaise] = useState(initialPaise);
  // Another payment or a credit can lower `duePaise` while the screen is open.
  const isPart =
    chosenPaise !== undefined &&
    chosenPaise < fullOptions.duePaise &&
    canPayInParts(fullOptions);
  const partQuery = useQuery(
    api.endpoints.getPaymentOptions,
    isPart ? { id: bookingId, amountPaise: chosenPaise } : skipToken,
  );
  return {
    partPaise: isPart ? chosenPaise : undefined,
    setPartPaise,
    partQuery,
  };
}
