/** Changes the outcome of every matching call to an asynchronous stand-in method. */
export type Fault = {
  /** Such as `pdf.renderPdf`, `sqlite.execute` or `sharing.shareFiles`. */
  method: string;
  /** Matches only calls whose arguments contain this text, such as part of an SQL statement. */
  argumentText?: string;
} & ({effect: 'hang'} | {effect: 'reject'; message: string} | {effect: 'resolve'; result: unknown});

/** What a Playwright test can do to the browser stand-ins, as `window.previewControls`. */
interface PreviewControls {
  isScannerOpen(): boolean;
  scanCode(code: string): void;
  injectFault(fault: Fault): void;
  /** Calls that hang proceed. */
  clearFaults(): void;
  getPendingCallCount(): number;
  /** Such as `haptics.warning` and `camera.openSettings`, oldest first. */
  getDeviceEvents(): string[];
}

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
}
