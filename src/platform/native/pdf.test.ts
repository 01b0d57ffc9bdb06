import {generatePDF} from 'react-native-html-to-pdf';
import {files} from './files';
import {pdf} from './pdf';

jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));
jest.mock('./files', () => ({files: {getFileSize: jest.fn(), deletePath: jest.fn()}}));

const REQUEST = {html: '<p>Struk</p>', pageWidth: 136, pageHeight: 300};

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  generatePDF.mockResolvedValue({filePath: '/cache/PDF_1.pdf', numberOfPages: '2', base64: ''});
  files.getFileSize.mockResolvedValue(9000);
});

afterEach(() => jest.useRealTimers());

it('converts the page count to a number', async () => {
  expect(await pdf.renderPdf(REQUEST)).toEqual({path: '/cache/PDF_1.pdf', pageCount: 2});
});

it("overrides iOS's default padding and page color", async () => {
  await pdf.renderPdf(REQUEST);

  expect(generatePDF).toHaveBeenCalledWith({
    html: REQUEST.html,
    width: 136,
    height: 300,
    padding: 0,
    bgColor: '#FFFFFF',
  });
});

it('rejects when the library never settles', async () => {
  generatePDF.mockReturnValue(new Promise(() => {}));

  const rendering = pdf.renderPdf(REQUEST);
  jest.runAllTimers();

  await expect(rendering).rejects.toThrow('timed out');
});

it("rejects with the library's error", async () => {
  generatePDF.mockRejectedValue(new Error('Another PDF conversion is currently in progress'));

  await expect(pdf.renderPdf(REQUEST)).rejects.toThrow('Another PDF conversion');
});

it('leaves no timer running after rendering', async () => {
  await pdf.renderPdf(REQUEST);

  expect(jest.getTimerCount()).toBe(0);
});

it('rejects when the reported file was not written', async () => {
  files.getFileSize.mockRejectedValue(new Error('There is no such file'));

  await expect(pdf.renderPdf(REQUEST)).rejects.toThrow('no such file');
});

it('rejects and deletes an empty file', async () => {
  files.getFileSize.mockResolvedValue(0);

  await expect(pdf.renderPdf(REQUEST)).rejects.toThrow('empty file');
  expect(files.deletePath).toHaveBeenCalledWith('/cache/PDF_1.pdf');
});
