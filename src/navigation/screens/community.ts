import { ChatScreen } from '../../screens/chat/ChatScreen';
import { HiddenAuthorsScreen } from '../../screens/reviews/HiddenAuthorsScreen';
import { PackageReviewsScreen } from '../../screens/reviews/PackageReviewsScreen';
import { ReviewEditorScreen } from '../../screens/reviews/ReviewEditorScreen';
import { StaffChatScreen } from '../../screens/staff/inbox/StaffChatScreen';
import { ModerationScreen } from '../../screens/staff/moderation/ModerationScreen';
import type { CommunityParams } from '../../routes/community';
import type { ScreenDefinitions } from '../../routes/screenProps';

export const communityScreens: ScreenDefinitions<CommunityParams> = {
  Chat: { component: ChatScreen, access: 'user', path: 'chat' },
  Reviews: {
    component: PackageReviewsScreen,
    access: 'public',
    path: 'packages/:packageId/reviews',
  },
  ReviewEditor: { component: ReviewEditorScreen, access: 'user' },
  HiddenAuthors: { component: HiddenAuthorsScreen, access: 'user' },
  StaffChat: {
    component: StaffChatScreen,
    access: 'staff',
    path: 'staff/chats/:userId',
  },
  Moderation: {
    component: ModerationScreen,
    access: 'staff',
    path: 'staff/reviews',
  },
};
