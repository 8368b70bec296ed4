import type { SqlConnection } from './sqlConnection';

/** Returns the statements that recalculate `streak_starts` for the day `date` and the next one. */
function createRefreshStatements(date: string): string {
  const isLogged = (day: string): string =>
    `exists (select 1 from records where type = 'logEntry' and date = ${day})`;
  return `
    delete from streak_starts where date in (${date}, date(${date}, '+1 day'));
    insert into streak_starts
    select day from (select ${date} as day union all select date(${date}, '+1 day'))
    where ${isLogged('day')} and not ${isLogged("date(day, '-1 day')")};`;
}

const TRIGGERS = [
  `after_record_insert after insert on main.records when new.type = 'logEntry'
   begin ${createRefreshStatements('new.date')} end`,
  `after_record_update after update on main.records when old.date is not new.date
   begin ${createRefreshStatements('old.date')} ${createRefreshStatements('new.date')} end`,
  `after_record_delete after delete on main.records
   begin ${createRefreshStatements('old.date')} end`,
];

/**
 * Keeps `streak_starts` current for every writer on `connection`. The triggers are temporary,
 * because stored ones would break a generated migration that rebuilds `records`.
 */
export async function createStreakTriggers(connection: SqlConnection): Promise<void> {
  await connection.query('pragma temp_store = memory', []);
  for (const trigger of TRIGGERS) {
    await connection.query(`create temp trigger if not exists ${trigger}`, []);
  }
}
