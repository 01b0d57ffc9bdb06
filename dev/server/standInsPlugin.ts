import type {IncomingMessage} from 'node:http';
import type {Plugin, WebSocketClient} from 'vite';
import {
  CALL_EVENT,
  DISPLACED_EVENT,
  FILE_ROUTE,
  OPEN_PROFILE_METHOD,
  REPLY_EVENT,
  type Call,
  type ProfileDirectories,
  type Reply,
  type Scenario,
} from '../protocol';
import {handleFileRequest} from './fileRoute';
import {prepareProfile} from './prepareProfile';
import {createProfileSession, type ProfileSession} from './profileSession';

function hasOwnOrigin({headers}: IncomingMessage): boolean {
  return headers.origin === `http://${headers.host}`;
}

/** Hosts the Node stand-ins on Vite's socket, with one client for each profile. */
export function createStandInsPlugin(): Plugin {
  const sessionsByClient = new Map<WebSocketClient, ProfileSession>();

  function closeSession(client: WebSocketClient): void {
    sessionsByClient.get(client)?.close();
    sessionsByClient.delete(client);
  }

  async function openProfile(
    client: WebSocketClient,
    profileName: string | null,
    scenario: Scenario,
  ): Promise<ProfileDirectories> {
    const rootDirectory = await prepareProfile(profileName, scenario);
    for (const [otherClient, otherSession] of sessionsByClient) {
      if (otherSession.rootDirectory === rootDirectory) {
        closeSession(otherClient);
        otherClient.send(DISPLACED_EVENT);
      }
    }
    const session = createProfileSession(rootDirectory);
    sessionsByClient.set(client, session);
    client.socket.once('close', () => closeSession(client));
    return session.directories;
  }

  async function dispatchCall({method, args}: Call, client: WebSocketClient): Promise<unknown> {
    if (method === OPEN_PROFILE_METHOD) {
      return openProfile(client, ...(args as [string | null, Scenario]));
    }
    const session = sessionsByClient.get(client);
    if (session === undefined) {
      throw new Error(`${method} was called without an open profile`);
    }
    return session.callMethod(method, args);
  }

  async function answerCall(call: Call, client: WebSocketClient): Promise<void> {
    const reply: Reply = await dispatchCall(call, client).then(
      result => ({id: call.id, result}),
      (error: Error) => ({id: call.id, errorMessage: error.message}),
    );
    client.send(REPLY_EVENT, reply);
  }

  return {
    name: 'sangu:stand-ins',
    configureServer(server) {
      server.ws.on('connection', (socket, request) => {
        if (!hasOwnOrigin(request)) {
          socket.terminate();
        }
      });
      server.ws.on(CALL_EVENT, answerCall);
      server.middlewares.use(FILE_ROUTE, handleFileRequest);
    },
  };
}
