import { createAction } from '@reduxjs/toolkit';
import type { ServerEvent } from '../api/generatedApi';

/** Dispatched for every socket event, for slices that keep live state. */
export const socketEventReceived = createAction<ServerEvent>(
  'socket/eventReceived',
);
