import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';

const CSV = Buffer.from(`Dziecko;Data urodzenia;Rodzic;Grupa;Zniżka;Saldo
Tola Kęs;11.05.2018;Józef Kęs;Szermierka;10%;-80
Olaf Żółć;31.02.2018;Żaneta Żółć;;;`);

test('an admin previews an import on a phone', async () => {
  const { services } = await renderApp('admin', '/import/families');
  services.platform.files.pickDocument = async () => ({
    name: 'lista.csv',
    size: CSV.length,
    uri: 'file:///lista.csv',
    readBytes: async () => CSV,
  });

  fireEvent.press(await screen.findByText('Choose a file'));
  fireEvent.press(await screen.findByText(/^The family owes money/));

  expect(await screen.findByText(/^Owes 80.00/)).toBeOnTheScreen();
});
