import { normalizeSearchText } from '@attendance/contract';

const GIRL_NAMES = [
  'Hanna',
  'Julia',
  'Maja',
  'Laura',
  'Oliwia',
  'Alicja',
  'Pola',
  'Łucja',
  'Emilia',
  'Antonina',
  'Iga',
  'Marcelina',
  'Nela',
];
const BOY_NAMES = ['Antoni', 'Franciszek', 'Nikodem', 'Jakub', 'Leon', 'Stanisław', 'Mikołaj'];
const MOTHER_NAMES = [
  'Agnieszka',
  'Magdalena',
  'Joanna',
  'Monika',
  'Karolina',
  'Aleksandra',
  'Natalia',
  'Justyna',
  'Paulina',
  'Małgorzata',
  'Żaneta',
];
const SURNAMES = `Wójcik Kowalczyk Kamińska Lewandowska Szymańska Woźniak Dąbrowska Kozłowska Mazur Jankowska
  Kwiatkowska Wojciechowska Krawczyk Kaczmarek Piotrowska Grabowska Zając Pawłowska Michalska Król Wieczorek
  Jabłońska Wróbel Nowakowska Majewska Olszewska Stępień Malinowska Jaworska Adamczyk Dudek Nowicka Pawlak
  Górska Witkowska Walczak Sikora Baran Rutkowska Michalak Szewczyk Ostrowska Tomaszewska Pietrzak Zalewska
  Wróblewska Marciniak Jasińska Zawadzka Bąk Jakubowska Sadowska Duda Włodarczyk Wilk Chmielewska Żak Łuczak
  Śliwińska`.split(/\s+/);

interface DemoFamily {
  guardian: { name: string; email: string; phone: string };
  childName: string;
}

function getItem(items: string[], index: number): string {
  return items[index % items.length] ?? '';
}

/** Returns an invented family. The same `index` always gives the same one. */
export function generateFamily(index: number): DemoFamily {
  const surname = getItem(SURNAMES, index);
  const guardianName = `${getItem(MOTHER_NAMES, index)} ${surname}`;
  const isBoy = index % 4 === 3;
  return {
    guardian: {
      name: guardianName,
      email: `${normalizeSearchText(guardianName).replace(' ', '.')}@example.com`,
      phone: String(600_100_200 + index * 1373),
    },
    childName: isBoy
      ? `${getItem(BOY_NAMES, index)} ${surname.replace(/ka$/, 'ki')}`
      : `${getItem(GIRL_NAMES, index)} ${surname}`,
  };
}
