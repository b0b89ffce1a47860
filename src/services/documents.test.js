import { getDocumentAsync } from 'expo-document-picker';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createFakeServices } from '../testing/createFakeServices';
import { File, fileContents, resetFileSystem } from '../testing/fakeFileSystem';
import { createDocuments } from './documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => require('../testing/fakeFileSystem'));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'cG5n' }));

const documents = createDocuments(createFakeServices({ token: 'session-token' }));
const download = {
  url: 'http://localhost:8080/issues/export',
  fileName: 'issues.csv',
  mimeType: 'text/csv',
};

function mockPickedFile(content) {
  const uri = 'file:///cache/DocumentPicker/copy.csv';
  fileContents.set(uri, content);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'areas.csv', uri }] });
}

function getSharedFile() {
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  return { name: new File(uri).name, mimeType, content: fileContents.get(uri) };
}

beforeEach(() => {
  resetFileSystem();
  printToFileAsync.mockImplementation(async ({ html }) => {
    const uri = 'file:///cache/Print/output.pdf';
    fileContents.set(uri, html);
    return { uri };
  });
});

describe('pickCsvFile', () => {
  test('returns the bytes of a file at the size limit', async () => {
    mockPickedFile('ab');

    const { name, bytes } = await documents.pickCsvFile({ maxBytes: 2 });

    expect(name).toBe('areas.csv');
    expect([...bytes]).toEqual([97, 98]);
  });

  test('does not read a file over the size limit', async () => {
    mockPickedFile('abc');

    expect(await documents.pickCsvFile({ maxBytes: 2 })).toMatchObject({ size: 3, bytes: null });
  });

  test('leaves no copy in the cache', async () => {
    mockPickedFile('ab');

    await documents.pickCsvFile({ maxBytes: 2 });

    expect(fileContents.size).toBe(0);
  });

  test('returns null if the picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await documents.pickCsvFile({ maxBytes: 2 })).toBeNull();
  });
});

describe('sharing', () => {
  test('shares text as a named file', async () => {
    await documents.shareTextFile({ fileName: 'areas.csv', mimeType: 'text/csv', text: 'name' });

    expect(getSharedFile()).toEqual({ name: 'areas.csv', mimeType: 'text/csv', content: 'name' });
  });

  test('shares a view as a PNG whose name has no reserved characters', async () => {
    await documents.shareViewImage({ viewRef: {}, fileName: 'Ward 3/Baño #2.png' });

    expect(getSharedFile()).toEqual({
      name: 'Ward-3-Baño-2.png',
      mimeType: 'image/png',
      content: 'cG5n',
    });
  });

  test('downloads with the session token and shares the file', async () => {
    await documents.shareDownload(download);

    expect(File.downloadFileAsync).toHaveBeenCalledWith(download.url, expect.any(File), {
      headers: { Authorization: 'Bearer session-token' },
    });
    expect(getSharedFile().name).toBe('issues.csv');
  });

  test('shares nothing if the download fails', async () => {
    File.downloadFileAsync.mockRejectedValueOnce(new Error('response has status 503'));

    await expect(documents.shareDownload(download)).rejects.toThrow('503');
    expect(shareAsync).not.toHaveBeenCalled();
  });

  test('renders a PDF on A4 by default', async () => {
    await documents.sharePdf({ html: 'sign', fileName: 'signs.pdf' });

    expect(printToFileAsync).toHaveBeenCalledWith({
      html: 'sign',
      width: 595,
      height: 842,
      textZoom: 100,
    });
  });

  test('replaces an earlier PDF of the same name', async () => {
    await documents.sharePdf({ html: 'first', fileName: 'signs.pdf' });
    await documents.sharePdf({ html: 'second', fileName: 'signs.pdf' });

    expect(getSharedFile()).toEqual({
      name: 'signs.pdf',
      mimeType: 'application/pdf',
      content: 'second',
    });
  });
});

describe('printHtml', () => {
  test('resolves if the print dialog is cancelled', async () => {
    printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

    await expect(documents.printHtml({ html: 'sign' })).resolves.toBeUndefined();
  });

  test('rejects if printing fails', async () => {
    const error = { code: 'ERR_PRINTING_JOB_FAILED' };
    printAsync.mockRejectedValueOnce(error);

    await expect(documents.printHtml({ html: 'sign' })).rejects.toBe(error);
  });
});
