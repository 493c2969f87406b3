import { randomBytes } from 'node:crypto';
import {
  devDatabaseUrl,
  dropDatabase,
  prepareDevDatabase,
  replaceDatabaseName,
} from '../../dev/devDatabase.ts';

/** Migrates one template database, which every test then copies. */
export default async function setUpTemplateDatabase(project) {
  const name = `pamposh_test_${randomBytes(4).toString('hex')}`;
  const templateUrl = replaceDatabaseName(devDatabaseUrl, name);
  await prepareDevDatabase(templateUrl);
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
