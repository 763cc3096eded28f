import type { postsRoutes } from '@attendance/contract';
import type { RouteCases } from '../routeCase';

export const postsCases: RouteCases<typeof postsRoutes> = {};
