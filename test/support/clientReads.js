// `firebase/firestore` forwards each export to this module, whose exports Jest can spy on.
const firestoreModule = require('@firebase/firestore');

/** Counts the documents that the app reads from now on. An empty result costs one read. */
export function countClientReads() {
  const counter = { readCount: 0 };

  for (const name of [
    'getDoc',
    'getDocFromServer',
    'getDocs',
    'getDocsFromServer',
    'getCountFromServer',
  ]) {
    const readOnce = firestoreModule[name];
    jest.spyOn(firestoreModule, name).mockImplementation(async (source) => {
      const snapshot = await readOnce(source);
      counter.readCount += snapshot.size || 1;
      return snapshot;
    });
  }

  const { onSnapshot } = firestoreModule;
  jest.spyOn(firestoreModule, 'onSnapshot').mockImplementation((...args) => {
    const handlerIndex = args.findIndex((argument) => typeof argument === 'function');
    let isFirstResult = true;
    function handleSnapshot(snapshot) {
      if (!snapshot.metadata.fromCache) {
        counter.readCount += isFirstResult
          ? snapshot.size || 1
          : (snapshot.docChanges?.().length ?? 1);
        isFirstResult = false;
      }
      args[handlerIndex](snapshot);
    }
    return onSnapshot(...args.with(handlerIndex, handleSnapshot));
  });

  return counter;
}
