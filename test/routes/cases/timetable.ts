import { addDays, getWeekStart, type timetableRoutes } from '@attendance/contract';
import { PRIVATE_MARKER, type RouteCases, type Scenario } from '../routeCase';

const times = { startTime: '12:00', endTime: '13:00' };

/** Four future weeks, from a Monday. */
function getRange({ today }: Scenario['school']) {
  const firstDate = addDays(getWeekStart(today), 28);
  return { firstDate, lastDate: addDays(firstDate, 27) };
}

async function addSeries({ school, group }: Scenario) {
  const values = { groupId: group.id, roomId: school.roomId, weekday: 1, ...times, ...getRange(school) };
  const { id: seriesId } = await school.insertRow('classSeries', values);
  const { id: classId } = await school.addClass(group.id, getRange(school).firstDate, { seriesId, ...times });
  return { seriesId, classId };
}

function addDayOff({ school }: Scenario) {
  return school.insertRow('daysOff', { name: PRIVATE_MARKER, ...getRange(school) });
}

export const timetableCases: RouteCases<typeof timetableRoutes> = {
  getGuardianSchedule: { target: 'caller', buildArgs: () => ({}) },
  getTeacherSchedule: { target: 'caller', buildArgs: () => ({}) },
  getTimetableWeek: { target: 'caller', buildArgs: ({ school }) => ({ date: school.today }) },
  createClass: {
    target: 'object',
    buildArgs: ({ school, group }) => ({
      groupId: group.id,
      roomId: school.roomId,
      date: getRange(school).firstDate,
      ...times,
    }),
  },
  getManagedClass: { target: 'object', buildArgs: ({ futureClass }) => ({ classId: futureClass.id }) },
  updateClass: {
    target: 'object',
    buildArgs: ({ futureClass: { id, roomId, date } }) => ({ classId: id, roomId, date, ...times }),
  },
  updateFollowingClasses: {
    target: 'object',
    buildArgs: async (scenario) => ({
      classId: (await addSeries(scenario)).classId,
      roomId: scenario.school.roomId,
      weekday: 2,
      ...times,
    }),
  },
  setSubstitute: {
    target: 'object',
    buildArgs: async ({ school, futureClass }) => ({
      classId: futureClass.id,
      teacherId: (await school.addTeacher()).membershipId,
    }),
  },
  cancelClass: { target: 'object', buildArgs: ({ futureClass }) => ({ classId: futureClass.id }) },
  restoreClass: {
    target: 'object',
    buildArgs: async ({ school, group }) => ({
      classId: (await school.addClass(group.id, getRange(school).firstDate, { status: 'cancelled' })).id,
    }),
  },
  deleteClass: {
    target: 'object',
    buildArgs: async ({ school, group }) => ({
      classId: (await school.addClass(group.id, addDays(school.today, -3))).id,
    }),
  },
  listGroupSeries: { target: 'object', buildArgs: ({ group }) => ({ groupId: group.id }) },
  createSeries: {
    target: 'object',
    buildArgs: ({ school, group }) => ({
      groupId: group.id,
      roomId: school.roomId,
      weekdays: [1, 3],
      ...times,
      ...getRange(school),
    }),
  },
  setSeriesEnd: {
    target: 'object',
    buildArgs: async (scenario) => ({
      seriesId: (await addSeries(scenario)).seriesId,
      lastDate: addDays(scenario.school.today, 90),
    }),
  },
  deleteSeries: {
    target: 'object',
    buildArgs: async (scenario) => ({ seriesId: (await addSeries(scenario)).seriesId }),
  },
  listDaysOff: {
    target: 'caller',
    buildArgs: async (scenario) => {
      await addDayOff(scenario);
      return {};
    },
  },
  previewDayOff: { target: 'caller', buildArgs: ({ school }) => getRange(school) },
  createDaysOff: {
    target: 'object',
    buildArgs: ({ school }) => ({
      daysOff: [{ name: 'Ferie', locationId: school.locationId, ...getRange(school) }],
    }),
  },
  deleteDayOff: {
    target: 'object',
    buildArgs: async (scenario) => ({ dayOffId: (await addDayOff(scenario)).id }),
  },
  listPublicHolidays: { target: 'caller', buildArgs: () => ({ language: 'pl' }) },
};
