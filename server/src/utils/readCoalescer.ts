import { noop } from 'es-toolkit';

type Read<Result> = () => Promise<Result>;

/**
 * Lets simultaneous identical reads share one query, as when a deal starts and every
 * open app refetches. A caller never joins a read that has already started, because
 * that read can predate a change that the caller knows of: it joins the next one.
 */
export function createReadCoalescer<Result>(): (
  key: string,
  read: Read<Result>,
) => Promise<Result> {
  const runningReads = new Map<string, Promise<Result>>();
  const queuedReads = new Map<string, Promise<Result>>();

  function startRead(key: string, read: Read<Result>): Promise<Result> {
    queuedReads.delete(key);
    const runningRead = read().finally(() => runningReads.delete(key));
    runningReads.set(key, runningRead);
    return runningRead;
  }

  return (key, read) => {
    const queuedRead = queuedReads.get(key);
    if (queuedRead) return queuedRead;
    const runningRead = runningReads.get(key);
    if (!runningRead) return startRead(key, read);

    const nextRead = runningRead.catch(noop).then(() => startRead(key, read));
    queuedReads.set(key, nextRead);
    return nextRead;
  };
}
