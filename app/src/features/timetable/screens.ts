import type { AppFeature } from '../../navigation/screenDefinition';
import { ScheduleScreen } from './agenda/ScheduleScreen';
import { WeekScreen } from './agenda/WeekScreen';
import { DaysOffScreen } from './daysOff/DaysOffScreen';
import { ManageClassScreen } from './editing/ManageClassScreen';
import type { TimetableFilter } from './office/TimetableFilters';
import { TimetableScreen } from './office/TimetableScreen';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    Timetable: ({ date?: string } & TimetableFilter) | undefined;
    Schedule: { period?: string } | undefined;
    Week: undefined;
    ManageClass: { classId: string };
    DaysOff: undefined;
  }
}

export const timetableFeature: AppFeature = {
  screens: [
    { name: 'Timetable', path: 'timetable', audiences: ['admin'], getComponent: () => TimetableScreen },
    {
      name: 'ManageClass',
      path: 'timetable/:classId',
      audiences: ['admin'],
      getComponent: () => ManageClassScreen,
    },
    { name: 'DaysOff', path: 'days-off', audiences: ['admin'], getComponent: () => DaysOffScreen },
    { name: 'Schedule', path: 'schedule', audiences: ['guardian'], getComponent: () => ScheduleScreen },
    { name: 'Week', path: 'week', audiences: ['teacher'], getComponent: () => WeekScreen },
  ],
};
