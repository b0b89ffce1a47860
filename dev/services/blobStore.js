const STORE_NAME = 'files';

function openDatabase() {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open('wardwell');
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function runTransaction(mode, createRequest) {
  const database = await openDatabase();
  return new Promise((resolve, reject) => {
    const transaction = database.transaction(STORE_NAME, mode);
    const request = createRequest(transaction.objectStore(STORE_NAME));
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  }).finally(() => database.close());
}

/** Blobs in IndexedDB, which survive a reload. */
export const blobStore = {
  readBlob: (key) => runTransaction('readonly', (store) => store.get(key)),
  listKeys: () => runTransaction('readonly', (store) => store.getAllKeys()),
  writeBlob: (key, blob) => runTransaction('readwrite', (store) => store.put(blob, key)),
  deleteBlob: (key) => runTransaction('readwrite', (store) => store.delete(key)),
};
