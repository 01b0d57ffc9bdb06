import {useServiceContext} from '../context/DataContext';

/** Returns the URI of a stored image, whose `imagePath` is relative to the data directory. */
export function useImageUri(imagePath: string | null): string | null {
  const {files, dataDirectory} = useServiceContext();
  return imagePath === null ? null : files.getImageUri(`${dataDirectory}/${imagePath}`);
}
