import type { absencesRoutes } from '@attendance/contract';
import type { RouteCases, Scenario } from '../routeCase';

const buildParticipation = ({ futureClass, child }: Scenario) => ({
  classId: futureClass.id,
  childId: child.id,
});

export const absencesCases: RouteCases<typeof absencesRoutes> = {
  getFamilyClass: { target: 'object', buildArgs: ({ futureClass }) => ({ classId: futureClass.id }) },
  reportAbsence: { target: 'object', buildArgs: buildParticipation },
  undoAbsence: { target: 'object', buildArgs: buildParticipation },
  reportAbsenceRange: {
    target: 'object',
    buildArgs: ({ child, school, futureClass }) => ({
      childId: child.id,
      firstDate: school.today,
      lastDate: futureClass.date,
    }),
  },
};
