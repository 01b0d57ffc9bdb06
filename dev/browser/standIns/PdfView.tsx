import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import {useEffect, useEffectEvent, useRef, type ReactElement} from 'react';
import type {PdfViewProps} from '../../../src/platform/types';
import {withFaults} from '../faults';
import {requestFile} from '../serverClient';

const CANVAS_WIDTH_PIXELS = 900;

const drawFirstPage = withFaults('PdfView', async (path: string) => {
  const {getDocument, GlobalWorkerOptions} = await import('pdfjs-dist');
  GlobalWorkerOptions.workerSrc = workerUrl;
  const pdf = await getDocument(await (await requestFile(path)).arrayBuffer()).promise;
  const page = await pdf.getPage(1);
  const scale = CANVAS_WIDTH_PIXELS / page.getViewport({scale: 1}).width;
  const viewport = page.getViewport({scale});
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  canvas.style.cssText = 'display: block; width: 100%';
  const canvasContext = canvas.getContext('2d') as CanvasRenderingContext2D;
  await page.render({canvasContext, viewport}).promise;
  await pdf.destroy();
  return canvas;
});

export function PdfView({path, onLoad, onError}: PdfViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const showCanvas = useEffectEvent((canvas: HTMLCanvasElement) => {
    containerRef.current?.replaceChildren(canvas);
    onLoad();
  });
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    drawFirstPage(path).then(
      canvas => isCurrent && showCanvas(canvas),
      (error: unknown) => isCurrent && reportError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [path]);

  return <div ref={containerRef} style={{position: 'absolute', inset: 0, overflowY: 'auto'}} />;
}
