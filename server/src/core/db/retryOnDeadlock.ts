import pg from 'pg';

const DEADLOCK_DETECTED = '40P01';
const MAX_ATTEMPT_COUNT = 3;

/**
 * Repeats a transaction that PostgreSQL aborted to resolve a deadlock. One can occur between a
 * holder of `lockSchool` and a write that takes row locks only, such as saving attendance.
 */
export async function retryOnDeadlock<Result>(runTransaction: () => Promise<Result>): Promise<Result> {
  for (let attemptNumber = 1; ; attemptNumber++) {
    try {
      return await runTransaction();
    } catch (error) {
      const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED;
      if (!isDeadlock || attemptNumber === MAX_ATTEMPT_COUNT) {
        throw error;
      }
    }
  }
}
