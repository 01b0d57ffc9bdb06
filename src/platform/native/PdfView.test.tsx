import {fireEvent, render, screen} from '@testing-library/react-native';
import {PdfView} from './PdfView';

jest.mock('react-native-pdf', () => 'Pdf');

it('encodes the path, because the library decodes it', () => {
  render(<PdfView path="/cache/100%.pdf" onLoad={jest.fn()} onError={jest.fn()} />);

  expect(screen.root.props.source).toEqual({uri: 'file:///cache/100%25.pdf'});
});

it('reports that the document has loaded', () => {
  const onLoad = jest.fn();
  render(<PdfView path="/cache/1.pdf" onLoad={onLoad} onError={jest.fn()} />);

  fireEvent(screen.root, 'loadComplete', 1, '/cache/1.pdf', {width: 136, height: 300});

  expect(onLoad).toHaveBeenCalledWith();
});
