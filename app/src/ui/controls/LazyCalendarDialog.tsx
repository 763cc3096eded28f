import { lazy, Suspense, type ComponentProps, type ReactElement } from 'react';

const CalendarDialog = lazy(() => import('./CalendarDialog'));

/** Loads the calendar library on first use. */
export function LazyCalendarDialog(props: ComponentProps<typeof CalendarDialog>): ReactElement {
  return (
    <Suspense>
      <CalendarDialog {...props} />
    </Suspense>
  );
}
