import type { FixtureGuardian, FixtureMember, SchoolFixture } from '../fixtures/SchoolFixture';
import type { DemoGroupKey } from './demoGroups';

export const DEMO_HISTORY_DAYS = 84;

export interface DemoSchool {
  school: SchoolFixture;
  admin: FixtureMember;
  /** Teaches ballet, hipHop and modern. */
  teacher: FixtureMember;
  /** Has Zosia in ballet and Jan in rhythmics. */
  guardian: FixtureGuardian;
  /** Has Lena in acrobatics. */
  secondGuardian: FixtureGuardian;
  groupIds: Record<DemoGroupKey, string>;
  childIds: Record<'zosia' | 'jan' | 'lena', string>;
}
