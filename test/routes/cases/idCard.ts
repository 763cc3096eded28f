import type { idCardRoutes } from '@attendance/contract';
import { PNG_BYTES } from '../../support/posts';
import type { RouteCases } from '../routeCase';

export const idCardCases: RouteCases<typeof idCardRoutes> = {
  getIdCard: { target: 'caller', buildArgs: () => ({}) },
  getIdPhoto: { target: 'caller', buildArgs: () => ({}) },
  setIdPhoto: { target: 'caller', buildArgs: () => ({}), buildRequestOptions: () => ({ upload: PNG_BYTES }) },
  deleteIdPhoto: { target: 'caller', buildArgs: () => ({}) },
  scanIdCard: {
    target: 'object',
    buildArgs: async ({ server, guardian }) => {
      const { tokens } = await server.call(guardian, 'getIdCard');
      return { code: tokens[0]!.code };
    },
  },
};
