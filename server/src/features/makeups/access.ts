import type { Makeup } from '@attendance/contract';
import type { MemberScope } from '../../core/access/memberScope';
import { canAccessChild } from '../../core/access/objectRules';
import { requireFound } from '../../core/errors';
import { selectMakeups } from './selectMakeups';

export async function loadMakeup(scope: MemberScope, makeupId: string): Promise<Makeup> {
  const query = selectMakeups(scope).where('makeups.id', '=', makeupId).where(canAccessChild(scope));
  return requireFound(await query.executeTakeFirst(), 'Make-up');
}

export function authorizeMakeup(context: MemberScope & { params: { makeupId: string } }): Promise<Makeup> {
  return loadMakeup(context, context.params.makeupId);
}
