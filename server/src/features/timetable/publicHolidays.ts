import { addDays, type Language, type PublicHoliday } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';

export async function listPublicHolidays(
  { db, today, now }: SchoolScope,
  language: Language,
): Promise<PublicHoliday[]> {
  // The package holds every country's rules, so it is loaded only when an admin asks for the list.
  const { default: Holidays } = await import('date-holidays');
  const calendar = new Holidays('PL', { types: ['public'] });
  const year = Number(today.slice(0, 4));
  const holidays = [...calendar.getHolidays(year, language), ...calendar.getHolidays(year + 1, language)].map(
    ({ date, name }) => ({ date: date.slice(0, 10), name: name.charAt(0).toUpperCase() + name.slice(1) }),
  );
  const { rows } = await sql<PublicHoliday>`
    select date, name,
      exists (
        select from days_off where location_id is null and holiday.date between first_date and last_date
      ) as is_closed,
      (
        select count(*) from classes
        where classes.date = holiday.date and starts_at > ${now} and status <> 'cancelled'
      ) as class_count
    from json_to_recordset(${JSON.stringify(holidays)}::json) as holiday(date date, name text)
    where date >= ${today} and date < ${addDays(today, 365)}
    order by date`.execute(db);
  return rows;
}
