import {convertPathToUri, convertUriToPath} from './fileUri';

const PATH = '/cache/Kartu #1 100% é?.pdf';
const URI = 'file:///cache/Kartu%20%231%20100%25%20%C3%A9%3F.pdf';

it('percent-encodes every reserved character except the separators', () => {
  expect(convertPathToUri(PATH)).toBe(URI);
});

it('decodes a URI to its path', () => {
  expect(convertUriToPath(URI)).toBe(PATH);
});
