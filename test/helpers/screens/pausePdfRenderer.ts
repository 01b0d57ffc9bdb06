import {act} from '@testing-library/react-native';
import {createDeferred} from '../createDeferred';
import type {TestPlatform} from './createTestPlatform';

/** Returns the function that resumes it. Call that, since later tests share the render queue. */
export function pausePdfRenderer({pdf}: TestPlatform): () => Promise<void> {
  const renderPdf = pdf.renderPdf.getMockImplementation()!;
  const {promise, resolve} = createDeferred();
  pdf.renderPdf.mockImplementation(request => promise.then(() => renderPdf(request)));
  return () => act(async () => resolve());
}
