import { string, type Schema } from 'yup';
import { OperatorError } from './operatorClient';

export interface OperatorResponse {
  status: number;
  headers: Headers;
  text: string;
}

export const redirectUrlSchema = string()
  .required()
  .matches(/^https?:\/\/\S+$/);

/** An order id or transaction reference. The pattern keeps it safe to store, log and sign. */
export const identifierSchema = string()
  .required()
  .matches(/^[\w-]{1,100}$/);

export async function sendOperatorRequest(url: string, init: RequestInit): Promise<OperatorResponse> {
  try {
    // PayU answers a created order with a 302 whose body is the result.
    const response = await fetch(url, { ...init, redirect: 'manual' });
    return { status: response.status, headers: response.headers, text: await response.text() };
  } catch (error) {
    const failure = init.signal?.aborted ? 'timed out' : 'failed';
    throw new OperatorError(`Request to ${new URL(url).host} ${failure}`, { cause: error });
  }
}

/** Returns null if `parseText` throws or its result does not match `schema`. Extra properties are kept. */
export function parseMessage<Message>(
  text: string,
  parseText: (text: string) => unknown,
  schema: Schema<Message>,
): Message | null {
  try {
    return schema.validateSync(parseText(text), { strict: true }) ?? null;
  } catch {
    return null;
  }
}
