import type {Platform} from '../platform/types';
import {createRequiredContext} from './createRequiredContext';

export const [PlatformContext, usePlatform] = createRequiredContext<Platform>('PlatformContext');
