import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { ARTWORK_DIRECTORY } from '../../dev/seed/seedCatalogue.ts';
import { fetchItems, getUrlPath, readBody } from './serverClient.ts';
import { buildPackageInput, createTestPackage } from './builders.ts';
import {
  startTestServer,
  type TestServer,
  type TestUser,
} from './testServer.ts';

export const SAMPLE_VIDEO_PATH = join(ARTWORK_DIRECTORY, 'night-camp-reel.mp4');

export async function setUpStaff() {
  const server = await startTestServer();
  return { server, staff: await server.signInStaff() };
}

export async function setUpPackage(overrides = {}) {
  const { server, staff } = await setUpStaff();
  return {
    server,
    staff,
    travelPackage: await createTestPackage(server, overrides),
  };
}

/** Creates a package for each item of `overridesList`, one second apart. */
export async function setUpPackages(overridesList: object[]) {
  const { server, staff } = await setUpStaff();
  const packages = [];
  for (const overrides of overridesList) {
    packages.push(
      await readBody(
        staff.post('/staff/packages', buildPackageInput(overrides)),
      ),
    );
    server.context.clock.advance(1);
  }
  return { server, staff, packages };
}

export function setUpNumberedPackages(packageCount: number) {
  return setUpPackages(
    range(1, packageCount + 1).map((number) => ({ title: `Trip ${number}` })),
  );
}

/** Returns one field of each item on a list's page. */
export async function fetchFieldValues(
  client,
  path: string,
  fieldName: string,
) {
  const items = await fetchItems(client, path);
  return items.map((item) => item[fieldName]);
}

export function fetchTitles(client, path: string) {
  return fetchFieldValues(client, path, 'title');
}

export function fetchPackage(server: TestServer, travelPackage) {
  return readBody(server.guest.get(`/packages/${travelPackage.id}`));
}

/** By default, 15% off for the first hour of the test clock. */
export function buildDealInput(travelPackage, overrides = {}) {
  return {
    packageId: travelPackage.id,
    discountPct: 15,
    startsAt: '2027-03-01T10:00:00+05:30',
    endsAt: '2027-03-01T11:00:00+05:30',
    ...overrides,
  };
}

export function createTestDeal(staff: TestUser, travelPackage, overrides = {}) {
  return readBody(
    staff.post('/staff/deals', buildDealInput(travelPackage, overrides)),
  );
}

export function createTestImage(width = 60, height = 40) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export function postImage(staff: TestUser, content: Buffer) {
  return staff.post('/staff/pictures').attach('file', content, 'photo.jpg');
}

export function postVideo(staff: TestUser, content: Buffer | string) {
  return staff.post('/staff/videos').attach('file', content, 'clip.mp4');
}

export async function uploadTestImage(staff: TestUser) {
  return readBody(postImage(staff, await createTestImage().jpeg().toBuffer()));
}

export function uploadTestVideo(staff: TestUser) {
  return readBody(postVideo(staff, SAMPLE_VIDEO_PATH));
}

/** Sends a URL under PUBLIC_BASE_URL to the test server. */
export function requestPublicUrl(server: TestServer, url: string) {
  return server.guest.get(getUrlPath(url));
}

export async function listMediaFiles(server: TestServer) {
  const entries = await readdir(server.context.config.mediaDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}
