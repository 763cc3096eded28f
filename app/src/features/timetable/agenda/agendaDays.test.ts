import { expect, test } from 'vitest';
import { buildAgendaDays, type AgendaClass } from './agendaDays';

const week = { firstDate: '2027-02-08', lastDate: '2027-02-14' };

test('a range of days off appears once, on its first visible day', () => {
  const daysOff = [
    { id: 'ended', name: 'Remont', firstDate: '2027-01-25', lastDate: '2027-02-07', locationName: null },
    { id: 'current', name: 'Ferie', firstDate: '2027-02-01', lastDate: '2027-02-14', locationName: null },
  ];

  expect(buildAgendaDays({ classes: [], daysOff }, week)).toMatchObject([
    { date: '2027-02-08', data: [{ key: 'current' }] },
  ]);
});

test('events and classes of a day are ordered by time, with all-day events first', () => {
  const date = '2027-02-09';
  const classes = [{ id: 'class', date, startTime: '17:00' } as AgendaClass];
  const events = [
    { id: 'evening', title: 'Zebranie', date, time: '19:00', place: null },
    { id: 'allDay', title: 'Dzień otwarty', date, time: null, place: null },
  ];

  const [day] = buildAgendaDays({ classes, daysOff: [], events }, week);

  expect(day?.data.map(({ key }) => key)).toEqual(['allDay', 'class', 'evening']);
});
