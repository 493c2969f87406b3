import { buildAuthHeaders } from './sendRequest';

/**
 * Ends the session of `token`, and with it the session's push token. Resolves to
 * false if it may still be valid. The generated `signOut` cannot serve here: it sends
 * the current session's token, which by now can be another user's.
 */
export async function revokeSession(
  apiBaseUrl: string,
  token: string,
): Promise<boolean> {
  const request = new Request(`${apiBaseUrl}/auth/session`, {
    method: 'DELETE',
    headers: buildAuthHeaders(token),
  });
  try {
    const response = await fetch(request);
    return response.ok || response.status === 401;
  } catch {
    return false;
  }
}
