import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';

async function openCalendar(typedDate: string) {
  await renderApp('admin', '/children/new');
  fireEvent.changeText(screen.getByLabelText('Birth date'), typedDate);
  fireEvent.press(screen.getByLabelText('Open calendar'));
}

test('the calendar opens at the typed date', async () => {
  await openCalendar('11052018');

  expect(screen.getByLabelText('Friday, 11 May')).toBeChecked();
});

test('a day of another month fills the field', async () => {
  await openCalendar('11.12.2018');

  fireEvent.press(screen.getByLabelText('Next month'));
  fireEvent.press(screen.getByLabelText('Thursday, 31 January'));

  expect(screen.getByLabelText('Birth date')).toHaveDisplayValue('31.01.2019');
});

test('the last day of a month that spans six weeks is shown', async () => {
  await openCalendar('11.12.2018');

  expect(screen.getByLabelText('Monday, 31 December')).toBeOnTheScreen();
});

test('choosing a year keeps the month', async () => {
  const year = new Date().getFullYear() - 3;
  await openCalendar('11.05.2018');

  fireEvent.press(screen.getByLabelText('Choose a year'));
  fireEvent.press(screen.getByText(String(year)));
  fireEvent.press(screen.getByLabelText(/ 15 May$/));

  expect(screen.getByLabelText('Birth date')).toHaveDisplayValue(`15.05.${year}`);
});
