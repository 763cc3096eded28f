import { useFamiliesMessages } from './messages';

function calculateAge(birthDate: string, today: string): number {
  const yearDifference = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const isBeforeBirthday = today.slice(5) < birthDate.slice(5);
  return isBeforeBirthday ? yearDifference - 1 : yearDifference;
}

/** Returns a function that formats the age on `today`, or returns null for an unknown birth date. */
export function useAgeText(today: string): (birthDate: string | null) => string | null {
  const t = useFamiliesMessages();
  return (birthDate) => {
    if (birthDate === null) {
      return null;
    }
    const age = calculateAge(birthDate, today);
    return age < 1 ? t('ageUnderOne') : t('age', { count: age });
  };
}
