import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import Pdf from 'react-native-pdf';
import type {PdfViewProps} from '../types';
import {convertPathToUri} from './fileUri';

const FIT_WIDTH_POLICY = 0;

export function PdfView({path, onLoad, onError}: PdfViewProps): ReactElement {
  return (
    <Pdf
      style={styles.pdf}
      source={{uri: convertPathToUri(path)}}
      fitPolicy={FIT_WIDTH_POLICY}
      // The default is a download percentage, which stays at 0.00% for a local file.
      renderActivityIndicator={() => <ActivityIndicator />}
      onLoadComplete={() => onLoad()}
      onError={onError}
    />
  );
}

const styles = StyleSheet.create({
  pdf: {flex: 1, backgroundColor: 'transparent'},
});
