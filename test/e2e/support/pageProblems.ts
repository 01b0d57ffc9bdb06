import type {BrowserContext} from '@playwright/test';
import {TEST_URL} from './testAddress';

function isExternalUrl(url: URL): boolean {
  return url.protocol.startsWith('http') && url.origin !== TEST_URL;
}

/** Returns a list that collects console errors and warnings, page errors and external requests. */
export function watchForProblems(context: BrowserContext): string[] {
  const problems: string[] = [];
  context.on('console', message => {
    if (message.type() === 'error' || message.type() === 'warning') {
      problems.push(`Console ${message.type()}: ${message.text()}`);
    }
  });
  context.on('weberror', webError => problems.push(`Page error: ${webError.error().stack}`));
  context.on('request', request => {
    if (isExternalUrl(new URL(request.url()))) {
      problems.push(`Request to another origin: ${request.url()}`);
    }
  });
  return problems;
}
