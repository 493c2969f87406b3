export type CommunityParams = {
  Chat: { bookingId?: string } | undefined;
  Reviews: { packageId: string };
  ReviewEditor: { bookingId: string };
  HiddenAuthors: undefined;
  StaffChat: { userId: string; bookingId?: string };
  Moderation: undefined;
};
