import { once } from 'es-toolkit';

// `firebase/firestore` forwards each export to this module, whose exports Jest can spy on.
const firestoreModule = require('@firebase/firestore');

/**
 * Counts the documents that the app reads from now on. An empty result costs one read.
 * `requestCount` counts reads and listeners, and `pendingCount` those without a server response.
 */
export function countClientReads() {
  const counter = { readCount: 0, requestCount: 0, pendingCount: 0 };

  function startRequest() {
    counter.requestCount += 1;
    counter.pendingCount += 1;
    return once(() => {
      counter.pendingCount -= 1;
    });
  }

  for (const name of [
    'getDoc',
    'getDocFromServer',
    'getDocs',
    'getDocsFromServer',
    'getCountFromServer',
  ]) {
    const readOnce = firestoreModule[name];
    jest.spyOn(firestoreModule, name).mockImplementation(async (source) => {
      const snapshot = await readOnce(source).finally(startRequest());
      counter.readCount += snapshot.size || 1;
      return snapshot;
    });
  }

  const { onSnapshot } = firestoreModule;
  jest.spyOn(firestoreModule, 'onSnapshot').mockImplementation((...args) => {
    const handlerIndex = args.findIndex((argument) => typeof argument === 'function');
    const finishRequest = startRequest();
    let isFirstResult = true;
    function handleSnapshot(snapshot) {
      if (!snapshot.metadata.fromCache) {
        counter.readCount += isFirstResult
          ? snapshot.size || 1
          : (snapshot.docChanges?.().length ?? 1);
        isFirstResult = false;
        finishRequest();
      }
      args[handlerIndex](snapshot);
    }
    const unsubscribe = onSnapshot(...args.with(handlerIndex, handleSnapshot));
    return () => {
      finishRequest();
      unsubscribe();
    };
  });

  return counter;
}
