/** From the start date on, staff can set a due date this many days ahead. */
export const MAX_DEFERRAL_DAYS = 60;

export function isDueOnArrival({
  balanceDueDate,
  startDate,
}: {
  balanceDueDate: string;
  startDate: string;
}): boolean {
  return balanceDueDate === startDate;
}
