import { screen } from '@testing-library/react-native';
import { buildPage } from './builders';
import { advanceTime, enterText, pressControl, renderApp } from './renderApp';

export const HISTORY_ROUTE = 'GET /chat/messages';

/** Opens the traveller's chat with a connected socket. */
export async function renderChat({
  history = buildPage([]),
  params,
  routes,
} = {}) {
  const app = await renderApp({
    route: { name: 'Chat', params },
    routes: { [HISTORY_ROUTE]: history, 'POST /chat/read': null, ...routes },
  });
  await app.socket.openConnection();
  await advanceTime(0);
  return app;
}

export async function sendText(text: string) {
  await enterText('Write a message', text);
  await pressControl('Send');
}

export async function reconnectSocket(socket) {
  await socket.dropConnection();
  await advanceTime(500);
  await socket.openConnection();
  await advanceTime(0);
}

/** The texts that `buildChatMessage` gives, newest first. */
export function listMessageTexts() {
  return screen
    .queryAllByText(/^Message \d+$/)
    .map((text) => text.props.children);
}
