import type { ServerModule } from '../../serverModule.ts';
import {
  chatPushJob,
  PUSH_DELAY_SECONDS,
  pushUnreadMessages,
} from './pushUnreadMessages.ts';
import { chatRoutes } from './routes.ts';
import { chatMessageEventSchema, chatReadEventSchema } from './schemas.ts';
import { chatSendHandler } from './sendChatMessage.ts';
import { staffChatRoutes } from './staffRoutes.ts';
import { chatMessageTopic, chatReadTopic } from './topics.ts';

export const chatModule: ServerModule = {
  routes: [...chatRoutes, ...staffChatRoutes],
  scheduledTasks: [
    { run: pushUnreadMessages, intervalSeconds: PUSH_DELAY_SECONDS },
  ],
  jobs: [chatPushJob],
  topics: [chatMessageTopic, chatReadTopic],
  socketEvents: [chatMessageEventSchema, chatReadEventSchema],
  socketHandlers: [chatSendHandler],
};
