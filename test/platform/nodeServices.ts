import type {Platform} from '../../src/platform/types';
import {createNodeCrypto} from './nodeCrypto';
import {createNodeFiles} from './nodeFiles';
import {createNodePdfRenderer} from './nodePdf';
import {createNodeSqlite, type NodeSqlite} from './nodeSqlite';
import {createNodeZip} from './nodeZip';

export interface NodeServices extends Pick<Platform, 'files' | 'crypto' | 'zip' | 'pdf'> {
  sqlite: NodeSqlite;
}

/** The storage of one install, under `rootDirectory`. A second call on it simulates a restart. */
export function createNodeServices(rootDirectory: string): NodeServices {
  const files = createNodeFiles(rootDirectory);
  return {
    sqlite: createNodeSqlite(files.documentsDirectory),
    files,
    crypto: createNodeCrypto(),
    zip: createNodeZip(files.documentsDirectory),
    pdf: createNodePdfRenderer(files.cacheDirectory),
  };
}
