import type { Feature } from '../../core/feature';

export { findJoinCode } from './findJoinCode';

export const joinCodesFeature: Feature = { routes: [] };
