import {CALL_EVENT, DISPLACED_EVENT, FILE_ROUTE, REPLY_EVENT} from '../protocol';
import type {Call, Reply} from '../protocol';

const pendingCalls = new Map<number, (reply: Reply) => void>();
let nextCallId = 1;

import.meta.hot?.on(REPLY_EVENT, (reply: Reply) => {
  pendingCalls.get(reply.id)?.(reply);
  pendingCalls.delete(reply.id);
});

/** JSON would turn `undefined` into null, which would hide a call that fails on a phone. */
function assertDefined(method: string, args: unknown[]): void {
  if (args.flat().includes(undefined)) {
    throw new Error(`${method} received undefined in: ${JSON.stringify(args)}`);
  }
}

export async function callServer<Result>(method: string, ...args: unknown[]): Promise<Result> {
  assertDefined(method, args);
  const call: Call = {id: nextCallId++, method, args};
  const reply = await new Promise<Reply>(resolve => {
    pendingCalls.set(call.id, resolve);
    import.meta.hot?.send(CALL_EVENT, call);
  });
  if (reply.errorMessage !== undefined) {
    throw new Error(reply.errorMessage);
  }
  return reply.result as Result;
}

export function getPendingCallCount(): number {
  return pendingCalls.size;
}

export function onDisplaced(listener: () => void): void {
  import.meta.hot?.on(DISPLACED_EVENT, listener);
}

export function getFileUrl(path: string): string {
  return `${FILE_ROUTE}?${new URLSearchParams({path})}`;
}

export async function requestFile(path: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(getFileUrl(path), init);
  if (!response.ok) {
    throw new Error(`The dev server answered ${response.status} for ${path}`);
  }
  return response;
}
