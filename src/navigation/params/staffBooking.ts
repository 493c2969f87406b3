export type StaffTabParams = {
  Bookings: undefined;
  More: undefined;
};
