import {buildDocumentContext, createLogoDataUri} from '../../test/pdf/documentFixtures';
import {A4, buildPdfDocument} from './pdfDocument';
import {renderLogo} from './svg';

it('forbids scripts and every resource except embedded images', () => {
  const {html} = buildPdfDocument({title: '', format: A4, pages: ['']}, buildDocumentContext());

  expect(html).toContain(`content="default-src 'none'; style-src 'unsafe-inline'; img-src data:"`);
});

it('escapes the title', () => {
  const content = {title: '</title><b>', format: A4, pages: ['']};

  expect(buildPdfDocument(content, buildDocumentContext()).html).not.toContain('<b>');
});

it('embeds the logo once for all pages', async () => {
  const logoDataUri = await createLogoDataUri();
  const page = renderLogo({x: 0, y: 0, size: 10});
  const content = {title: '', format: A4, pages: [page, page]};

  const {html} = buildPdfDocument(content, buildDocumentContext({logoDataUri}));

  expect(html.split(logoDataUri)).toHaveLength(2);
});
