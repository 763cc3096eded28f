import type { filesRoutes } from '@attendance/contract';
import { PDF_BYTES, publishTestDocument } from '../../support/posts';
import type { RouteCases } from '../routeCase';

export const filesCases: RouteCases<typeof filesRoutes> = {
  uploadDocument: {
    target: 'caller',
    buildArgs: () => ({ name: 'Regulamin.pdf' }),
    buildRequestOptions: () => ({ upload: PDF_BYTES }),
  },
  downloadFile: {
    target: 'caller',
    buildArgs: async ({ server, admin, guardian }) => {
      const postId = await publishTestDocument(server, admin);
      const { path } = await server.call(guardian, 'getPostFilePath', { postId });
      return { token: path.split('/').at(-1)! };
    },
  },
};
