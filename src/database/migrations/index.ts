import type {Migration} from '../migrate';
import {initialSchema} from './001-initialSchema';

/** Append only: a released migration never changes. */
export const CANTEEN_MIGRATIONS: readonly Migration[] = [initialSchema];

export const SCHEMA_VERSION = CANTEEN_MIGRATIONS.length;
