import { readdir } from 'node:fs/promises';
import { expect, test } from 'vitest';
import openApi from '../../openapi.json' with { type: 'json' };
import {
  createTestImage,
  postImage,
  postVideo,
  SAMPLE_VIDEO_PATH,
} from '../support/catalogueBuilders.ts';
import { encodeRequest } from './encodeRequest.ts';
import { setUpInputRecords } from './inputRecords.ts';
import { listValidRequests } from './validRequests.ts';

const CREATING_OPERATION_IDS = Object.values(openApi.paths)
  .flatMap((operations) => Object.values(operations))
  .filter(({ responses }) => '201' in responses)
  .map(({ operationId }) => operationId);

/** The row count of every table, the job queue's included, and the media files. */
async function readStoredState({ context: { pool, config } }) {
  const { rows } = await pool.query(`
    SELECT table_name, query_to_xml(
      format('SELECT count(*) FROM %I.%I', table_schema, table_name), false, true, ''
    )::text AS row_count
    FROM information_schema.tables
    WHERE table_schema IN ('public', 'graphile_worker', 'dev') ORDER BY table_name`);
  return {
    rows,
    storedKeys: (await pool.query('SELECT key FROM idempotency_keys')).rows,
    files: await readdir(config.mediaDirectory, { recursive: true }),
  };
}

async function sendValidRequest({ server, staff }, request) {
  const upload = {
    uploadImage: async () =>
      postImage(staff, await createTestImage().jpeg().toBuffer()).set(
        request.headers,
      ),
    uploadVideo: () => postVideo(staff, SAMPLE_VIDEO_PATH).set(request.headers),
  }[request.name];
  if (upload) {
    const { status, body } = await upload();
    return { status, body };
  }
  const { path, ...options } = encodeRequest(request);
  const response = await fetch(server.url + path, options);
  return { status: response.status, body: await response.json() };
}

test.for(CREATING_OPERATION_IDS)(
  '%s with a repeated key returns the first response and stores nothing more',
  async (operationId) => {
    const records = await setUpInputRecords();
    const request = listValidRequests(records).find(
      ({ name }) => name === operationId,
    );
    const firstResponse = await sendValidRequest(records, request);
    const firstState = await readStoredState(records.server);

    const secondResponse = await sendValidRequest(records, request);

    expect(secondResponse).toEqual({ status: 201, body: firstResponse.body });
    expect(await readStoredState(records.server)).toEqual(firstState);
    expect(firstState.storedKeys).toEqual([{ key: 'key' }]);
  },
);
