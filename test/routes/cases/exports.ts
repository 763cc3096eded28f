import type { exportsRoutes } from '@attendance/contract';
import { publishTestPost, SURVEY_VALUES } from '../../support/posts';
import type { RouteCases } from '../routeCase';

const options = { format: 'csv', language: 'pl' } as const;
const periodOptions = { ...options, firstDate: '2027-01-01', lastDate: '2027-01-31' };

export const exportsCases: RouteCases<typeof exportsRoutes> = {
  exportFamilies: { target: 'caller', buildArgs: () => options },
  exportAttendance: { target: 'object', buildArgs: ({ group }) => ({ ...periodOptions, groupId: group.id }) },
  exportCharges: { target: 'caller', buildArgs: () => periodOptions },
  exportPayments: { target: 'caller', buildArgs: () => periodOptions },
  exportArrears: { target: 'caller', buildArgs: () => options },
  exportSurveyAnswers: {
    target: 'object',
    buildArgs: async ({ server, admin }) => ({
      ...options,
      postId: await publishTestPost(server, admin, SURVEY_VALUES),
    }),
  },
  exportTeacherHours: { target: 'caller', buildArgs: () => ({ ...options, month: '2027-01' }) },
};
