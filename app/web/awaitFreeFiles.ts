// A worker, since only a worker can ask for the kind of handle that SQLite holds. It reads and writes nothing.
const RETRY_MS = 25;

interface WorkerFile {
  kind: 'file';
  createSyncAccessHandle(): Promise<{ close(): void }>;
}

interface WorkerFolder {
  kind: 'directory';
  values(): AsyncIterable<WorkerFile | WorkerFolder>;
}

async function awaitFree(entry: WorkerFile | WorkerFolder): Promise<void> {
  if (entry.kind === 'directory') {
    for await (const child of entry.values()) await awaitFree(child);
    return;
  }
  try {
    (await entry.createSyncAccessHandle()).close();
  } catch (error) {
    // Safari gives the second name to a file that is in use.
    if (
      !['NoModificationAllowedError', 'InvalidStateError'].includes(
        (error as Error).name,
      )
    )
      throw error;
    await new Promise<void>(resolve => setTimeout(resolve, RETRY_MS));
    await awaitFree(entry);
  }
}

navigator.storage
  .getDirectory()
  .then(root => awaitFree(root as unknown as WorkerFolder))
  .then(
    () => postMessage(true),
    () => postMessage(false),
  );
