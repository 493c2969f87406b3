import {
  publishDealTick,
  publishDealTransitions,
} from '../../src/modules/deals/dealEvents.ts';
import { publishInvalidation } from '../../src/realtime/topics.ts';
import { expect, test } from 'vitest';
import { createTestDeal, setUpPackage } from '../support/catalogueBuilders.ts';
import { startTestServer } from '../support/testServer.ts';
import { openTestSocket } from '../support/testSocket.ts';

/** The deal runs from 60 to 120 seconds after the start of the test clock. */
async function setUpScheduledDeal() {
  const { server, staff, travelPackage } = await setUpPackage();
  await createTestDeal(staff, travelPackage, {
    startsAt: '2027-03-01T04:31:00Z',
    endsAt: '2027-03-01T04:32:00Z',
  });

  // A server that starts now receives none of the events of the set-up.
  const socketServer = await startTestServer({
    environment: { DATABASE_URL: server.context.config.databaseUrl },
  });
  const { context } = socketServer;
  const { listEvents } = await openTestSocket(
    socketServer,
    await server.signIn(),
  );

  /** Events arrive in order, so a sentinel event shows that all have arrived. */
  async function collectEvents() {
    await publishInvalidation(context.pool, { everyone: true }, []);
    await expect
      .poll(() => listEvents('cache:invalidate').at(-1)?.tags)
      .toEqual([]);
    return {
      tickTimes: listEvents('deal:tick').map(({ serverTime }) => serverTime),
      invalidatedTags: listEvents('cache:invalidate').flatMap(
        ({ tags }) => tags,
      ),
    };
  }

  return { context, collectEvents };
}

test('nothing is sent while no deal is active', async () => {
  const { context, collectEvents } = await setUpScheduledDeal();

  await Promise.all([
    publishDealTransitions(context),
    publishDealTick(context),
  ]);

  expect(await collectEvents()).toEqual({ tickTimes: [], invalidatedTags: [] });
});

test('a tick during a deal carries the server time and causes no refetch', async () => {
  const { context, collectEvents } = await setUpScheduledDeal();
  context.clock.advance(90);

  await publishDealTick(context);

  expect(await collectEvents()).toEqual({
    tickTimes: ['2027-03-01T04:31:30.000Z'],
    invalidatedTags: [],
  });
});

test('two simultaneous task runs publish the start of a deal once', async () => {
  const { context, collectEvents } = await setUpScheduledDeal();
  context.clock.advance(60);

  await Promise.all([
    publishDealTransitions(context),
    publishDealTransitions(context),
  ]);

  expect(await collectEvents()).toEqual({
    tickTimes: ['2027-03-01T04:31:00.000Z'],
    invalidatedTags: ['Packages'],
  });
});

test('the end of a deal is published after its start', async () => {
  const { context, collectEvents } = await setUpScheduledDeal();
  context.clock.advance(60);
  await publishDealTransitions(context);
  context.clock.advance(60);

  await publishDealTransitions(context);

  expect(await collectEvents()).toEqual({
    tickTimes: ['2027-03-01T04:31:00.000Z', '2027-03-01T04:32:00.000Z'],
    invalidatedTags: ['Packages', 'Packages'],
  });
});
