import { createDateRangeRule, field } from '../../core/field';
import { defineRoute } from '../../core/route';
import { shape, type Infer } from '../../core/shape';
import { createIssue } from '../../core/validationIssue';
import { clashOverrideInput } from './clashes';
import { classCountShape } from './classSummary';
import { classTimesInput } from './classTimes';

export const MAX_SERIES_DAYS = 400;

export const seriesInput = classTimesInput
  .shape({
    groupId: field.id,
    /** Each weekday becomes a series of its own. */
    weekdays: field.list(field.integer(1, 7), 1, 7).min(1, createIssue('required')),
    firstDate: field.date,
    lastDate: field.date,
  })
  .test(createDateRangeRule('firstDate', 'lastDate', MAX_SERIES_DAYS));
export type SeriesInput = Infer<typeof seriesInput>;

export const seriesEndInput = clashOverrideInput.shape({ lastDate: field.date });
export type SeriesEndInput = Infer<typeof seriesEndInput>;

const seriesSummaryShape = shape.object({
  id: shape.id,
  weekday: shape.integer,
  startTime: shape.time,
  endTime: shape.time,
  firstDate: shape.date,
  lastDate: shape.date,
  /** Later than `lastDate` when the series continues at another time or in another room. */
  finalDate: shape.date,
  roomId: shape.id,
  roomName: shape.string,
  locationName: shape.string,
  upcomingClassCount: shape.integer,
  /** The earliest upcoming class that follows the series. */
  nextClassId: shape.nullable(shape.id),
  nextClassDate: shape.nullable(shape.date),
  canDelete: shape.boolean,
});
export type SeriesSummary = Infer<typeof seriesSummaryShape>;

export const seriesRoutes = {
  listGroupSeries: defineRoute({
    method: 'GET',
    path: '/api/groups/:groupId/series',
    summary: "List a group's weekly series that have not ended",
    access: ['admin'],
    output: shape.array(seriesSummaryShape),
  }),
  createSeries: defineRoute({
    method: 'POST',
    path: '/api/series',
    summary: 'Create a weekly series for each weekday, skipping days off',
    access: ['admin'],
    input: seriesInput,
    output: classCountShape,
  }),
  setSeriesEnd: defineRoute({
    method: 'PUT',
    path: '/api/series/:seriesId/end',
    summary: 'End a series earlier or extend it',
    access: ['admin'],
    input: seriesEndInput,
  }),
  deleteSeries: defineRoute({
    method: 'DELETE',
    path: '/api/series/:seriesId',
    summary: 'Delete a series whose classes have no attendance or make-ups',
    access: ['admin'],
  }),
};
