import { expect, test, vi } from 'vitest';
import { connectChat, setUpChat } from '../support/chat.ts';
import { createBarrier } from '../support/races.ts';
import type { TestServer, TestUser } from '../support/testServer.ts';

async function setUpSecondStaffMember() {
  const fixture = await setUpChat();
  const { server } = fixture;
  const member = await connectChat(
    server,
    await server.signInStaff('zoya@example.com'),
  );
  return { ...fixture, member };
}

/** Suspends an upgrade after its session query; the returned function resumes it. */
async function suspendUpgrade(server: TestServer, client: TestUser) {
  const { pool } = server.context;
  const barrier = createBarrier();
  vi.spyOn(pool, 'query').mockImplementationOnce(async (statement) => {
    const result = await pool.query(statement);
    await barrier.waitForRelease();
    return result;
  });
  const connection = connectChat(server, client);
  await barrier.waitForArrival();
  return () => {
    barrier.release();
    return connection;
  };
}

test('a revoked session stops receiving events', async () => {
  const { traveller, staff, userId } = await setUpChat();
  await traveller.delete('/auth/session').expect(204);

  await staff.sendMessage('Private', { userId });

  await expect.poll(traveller.getCloseCode).toBe(1012);
  expect(traveller.listReceivedMessages()).toEqual([]);
});

test('a revoked staff role stops receiving events', async () => {
  const { traveller, staff, member } = await setUpSecondStaffMember();
  await staff.delete(`/staff/members/${member.user.id}`).expect(204);

  await traveller.sendMessage('Private');

  await expect.poll(member.getCloseCode).toBe(1012);
  expect(member.listReceivedMessages()).toEqual([]);
});

test('a session that is revoked during its upgrade is rejected', async () => {
  const { server, traveller } = await setUpChat();
  const resumeUpgrade = await suspendUpgrade(server, traveller);

  await traveller.delete('/auth/session').expect(204);
  await expect.poll(traveller.getCloseCode).toBe(1012);

  await expect(resumeUpgrade()).rejects.toThrow(
    'Unexpected server response: 401',
  );
});

test('a staff role that is revoked during the upgrade gives no staff events', async () => {
  const { server, traveller, staff, member } = await setUpSecondStaffMember();
  const resumeUpgrade = await suspendUpgrade(server, member);
  await staff.delete(`/staff/members/${member.user.id}`).expect(204);
  await expect.poll(member.getCloseCode).toBe(1012);
  const formerMember = await resumeUpgrade();

  // Events arrive in order, so a leaked message would precede the member's own.
  await traveller.sendMessage('Private');
  await formerMember.sendMessage('Own');

  expect(formerMember.listReceivedMessages()).toMatchObject([{ text: 'Own' }]);
});
