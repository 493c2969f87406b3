import type { CommunityParams } from '../params/community';
import type { ScreenDefinitions } from '../routes';

export const communityScreens: Partial<ScreenDefinitions<CommunityParams>> = {};
