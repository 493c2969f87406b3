import { expect, test, vi } from 'vitest';
import { createReadCoalescer } from '../../src/utils/readCoalescer.ts';

function createCountingRead() {
  let readCount = 0;
  return async () => ++readCount;
}

test('callers that arrive during a read share the next one', async () => {
  const coalesceRead = createReadCoalescer();
  const read = createCountingRead();

  const results = await Promise.all([
    coalesceRead('a', read),
    coalesceRead('a', read),
    coalesceRead('a', read),
  ]);

  expect(results).toEqual([1, 2, 2]);
});

test('different keys share no read', async () => {
  const coalesceRead = createReadCoalescer();
  const read = createCountingRead();

  const results = await Promise.all([
    coalesceRead('a', read),
    coalesceRead('b', read),
    coalesceRead('c', read),
  ]);

  expect(results).toEqual([1, 2, 3]);
});

test('a finished read is not reused', async () => {
  const coalesceRead = createReadCoalescer();
  const read = createCountingRead();
  await Promise.all([coalesceRead('a', read), coalesceRead('a', read)]);

  expect(await coalesceRead('a', read)).toBe(3);
});

test('a failed read does not fail the next one', async () => {
  const coalesceRead = createReadCoalescer();
  const read = vi
    .fn()
    .mockRejectedValueOnce(new Error('connection lost'))
    .mockResolvedValue('rows');

  const results = await Promise.allSettled([
    coalesceRead('a', read),
    coalesceRead('a', read),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { value: 'rows' }]);
});
