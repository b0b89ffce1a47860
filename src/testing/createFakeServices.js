const API_URL = 'http://localhost:8080';
const STORED_FILE_BYTES = 1024;

function createAsyncMock(result) {
  return jest.fn(async () => result);
}

function createEmitter() {
  const listeners = new Set();
  return {
    addListener: jest.fn((listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    }),
    emitValue: (value) => listeners.forEach((listener) => listener(value)),
  };
}

function createFakeTokenStore(initialToken) {
  let storedToken = initialToken;
  return {
    readToken: jest.fn(async () => storedToken),
    writeToken: jest.fn(async (token) => {
      storedToken = token;
    }),
    deleteToken: jest.fn(async () => {
      storedToken = null;
    }),
  };
}

function createFakeMediaFiles() {
  const fileNamesByAccount = {};
  const getFileNames = (accountId) => (fileNamesByAccount[accountId] ??= new Set());
  return {
    storeFile: jest.fn(async ({ accountId, fileName }) => {
      getFileNames(accountId).add(fileName);
      return { bytes: STORED_FILE_BYTES };
    }),
    getFileUri: jest.fn(async ({ accountId, fileName }) => `file:///${accountId}/${fileName}`),
    listFileNames: jest.fn(async (accountId) => [...getFileNames(accountId)]),
    deleteFile: jest.fn(async ({ accountId, fileName }) => {
      getFileNames(accountId).delete(fileName);
    }),
    uploadFile: jest.fn(async ({ fields, mimeType }) => {
      const [type] = mimeType.split('/');
      const upload = { id: fields.id, objectKey: fields.id, type, bytes: STORED_FILE_BYTES };
      return { status: 201, body: JSON.stringify(upload) };
    }),
    deleteAccountFiles: jest.fn(async (accountId) => getFileNames(accountId).clear()),
    clearCaches: createAsyncMock(),
    evictImages: createAsyncMock(),
  };
}

function createFakePushGateway() {
  const messages = createEmitter();
  const taps = createEmitter();
  return {
    register: createAsyncMock('test-push-id'),
    unregister: createAsyncMock(),
    getPermissionStatus: createAsyncMock('granted'),
    checkMessages: createAsyncMock(),
    onMessage: messages.addListener,
    onOpen: taps.addListener,
    emitMessage: messages.emitValue,
    emitOpen: taps.emitValue,
  };
}

/**
 * Returns device services whose functions are Jest mocks with in-memory defaults. Tests raise
 * events with `network.setConnected`, `pushGateway.emitMessage` and `pushGateway.emitOpen`.
 */
export function createFakeServices({ token = null } = {}) {
  const connectivity = createEmitter();
  const authorization = { type: 'success', code: 'test-code', codeVerifier: 'v'.repeat(43) };
  const getSource = async ({ mediaId }) => ({ uri: `${API_URL}/media/${mediaId}` });
  return {
    apiUrl: API_URL,
    tokenStore: createFakeTokenStore(token),
    authBrowser: { requestAuthorizationCode: createAsyncMock(authorization) },
    network: { subscribe: connectivity.addListener, setConnected: connectivity.emitValue },
    fetchStream: jest.fn(() => new Promise(() => {})),
    mediaFiles: createFakeMediaFiles(),
    mediaSources: {
      getImageSource: jest.fn(getSource),
      getVideoSource: jest.fn(getSource),
      evictImage: createAsyncMock(),
    },
    mediaPicker: {
      isLibraryDenied: createAsyncMock(false),
      pickFromLibrary: createAsyncMock([{ type: 'image', uri: 'file:///library/photo.heic' }]),
      convertToJpeg: jest.fn(async ({ uri }) => `${uri}.jpg`),
    },
    documents: {
      pickCsvFile: createAsyncMock(null),
      shareTextFile: createAsyncMock(),
      shareDownload: createAsyncMock(),
      shareViewImage: createAsyncMock(),
      printHtml: createAsyncMock(),
      sharePdf: createAsyncMock(),
    },
    systemSettings: { openAppSettings: createAsyncMock() },
    haptics: { notifySuccess: jest.fn(), notifyError: jest.fn(), notifySelection: jest.fn() },
    pushGateway: createFakePushGateway(),
    crashReporter: { recordError: jest.fn() },
  };
}
