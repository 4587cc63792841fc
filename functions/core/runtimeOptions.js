/** For a callable that may read or write a year of a plant's shifts. */
export const BULK_RUNTIME_OPTIONS = { memory: '2GiB', timeoutSeconds: 540, concurrency: 2 };
