import AsyncStorage from '@react-native-async-storage/async-storage';
import { isPlainObject, type StoreEnhancer } from '@reduxjs/toolkit';
import { rememberEnhancer, type Driver } from 'redux-remember';
import { countBytes, CachedResponses } from './offline/cachedResponses';
import { upgradeFromVersion2 } from './offline/upgradeFromVersion2';
import {
  upgradeChatFromVersion1,
  upgradeSessionFromVersion1,
} from './upgradeSlices';

const KEY_PREFIX = 'pamposh.';
// Android writes a larger entry than 2 MB, but cannot read it back.
const MAX_ENTRY_BYTES = 1_900_000;

type Entry = Record<string, unknown>;

interface EntryFormat {
  version: number;
  /** By released version. An entry with any other version is discarded. */
  upgrades?: Record<string, (entry: Entry) => Entry>;
  isValid?: (entry: Entry) => boolean;
}

function isEntry(value: unknown): value is Entry {
  return isPlainObject(value);
}

const cachedResponsesFormat: EntryFormat = {
  version: 3,
  upgrades: {
    2: (responses) => upgradeFromVersion2(responses as CachedResponses),
  },
  isValid: (responses) =>
    Object.values(responses).every(
      (response) => isEntry(response) && isEntry(response.data),
    ),
};

/** The slices that are persisted, each as one entry with its own version. */
const FORMATS = {
  session: {
    version: 2,
    upgrades: { 1: upgradeSessionFromVersion1 },
    isValid: ({ token, user }) =>
      typeof token === 'string'
        ? isEntry(user)
        : token === null && user === null,
  },
  revocations: {
    version: 1,
    isValid: ({ pendingTokens }) => Array.isArray(pendingTokens),
  },
  settings: {
    version: 1,
    isValid: ({ theme }) => ['system', 'light', 'dark'].includes(String(theme)),
  },
  serverClock: {
    version: 1,
    isValid: ({ offsetMs }) => Number.isFinite(offsetMs),
  },
  chat: { version: 2, upgrades: { 1: upgradeChatFromVersion1 } },
  savedCatalogue: cachedResponsesFormat,
  savedPackages: cachedResponsesFormat,
  savedReviews: cachedResponsesFormat,
  savedAccount: cachedResponsesFormat,
  savedDaySheets: cachedResponsesFormat,
} satisfies Record<string, EntryFormat>;

type PersistedKey = keyof typeof FORMATS;

function parseEntry(
  json: string,
  key: PersistedKey,
  initialValue: object,
): Entry {
  const { version, upgrades, isValid }: EntryFormat = FORMATS[key];
  const stored: unknown = JSON.parse(json);
  if (!isEntry(stored)) throw new Error('parseEntry: expected a JSON object');

  const { formatVersion = 1, ...fields } = stored;
  const upgrade = upgrades?.[String(formatVersion)];
  if (formatVersion !== version && !upgrade)
    throw new Error(
      `parseEntry: expected formatVersion ${version}, received ${String(formatVersion)}`,
    );

  const entry = { ...initialValue, ...fields };
  if (isValid && !isValid(entry))
    throw new Error('parseEntry: unexpected shape');
  return upgrade?.(entry) ?? entry;
}

function reportDiscardedEntry(key: string, reason: unknown): void {
  console.warn(`Discarded a persisted entry (key=${key})`, reason);
}

function serializeEntry(value: object, key: string): string {
  const formatVersion = FORMATS[key as PersistedKey].version;
  return JSON.stringify({ ...value, formatVersion });
}

/** For a caller that must know the result: the enhancer only logs a failed write. */
export function writeEntry(key: PersistedKey, value: object): Promise<void> {
  return AsyncStorage.setItem(KEY_PREFIX + key, serializeEntry(value, key));
}

const storage: Driver = {
  getItem: (key) =>
    AsyncStorage.getItem(key).catch((error: unknown) => {
      reportDiscardedEntry(key, error);
      return null;
    }),
  setItem(key, json: string) {
    const byteCount = countBytes(json);
    if (byteCount <= MAX_ENTRY_BYTES) return AsyncStorage.setItem(key, json);
    reportDiscardedEntry(
      key,
      `byteCount ${byteCount} exceeds ${MAX_ENTRY_BYTES}`,
    );
    return AsyncStorage.removeItem(key);
  },
};

/**
 * An unreadable entry resets only its own slice. If the error reached redux-remember,
 * it would restore nothing, and then overwrite the stored session.
 */
export function createPersistenceEnhancer(
  initialState: Record<PersistedKey, object>,
): StoreEnhancer {
  return rememberEnhancer(storage, Object.keys(FORMATS), {
    prefix: KEY_PREFIX,
    serialize: serializeEntry,
    unserialize(json: string, key) {
      const initialValue = initialState[key as PersistedKey];
      try {
        return parseEntry(json, key as PersistedKey, initialValue);
      } catch (error) {
        reportDiscardedEntry(key, error);
        return initialValue;
      }
    },
  });
}
