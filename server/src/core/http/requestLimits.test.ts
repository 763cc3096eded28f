import { buildHttpRequest } from '@attendance/contract';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { expect, test } from 'vitest';
import type { TestCaller } from '../../../../test/support/testClient';
import { startTestServer } from '../../../../test/support/testServer';

const RESPONSE_TIMEOUT_MS = 10_000;

const server = await startTestServer();

/** Announces a 10 MB document, sends no body and returns the status of the response. */
async function sendUploadHeaders(caller: TestCaller) {
  const { method, url } = buildHttpRequest('uploadDocument', { name: 'Regulamin.pdf' });
  const request = createRequest(server.url + url, {
    method,
    headers: {
      ...(await server.buildHeaders(caller)),
      'content-type': 'application/pdf',
      'content-length': 10_000_000,
    },
    signal: AbortSignal.timeout(RESPONSE_TIMEOUT_MS),
  });
  request.flushHeaders();
  const [response] = await once(request, 'response');
  request.destroy();
  return response.statusCode;
}

test('an upload with an invalid token is refused before its body is read', async () => {
  expect(await sendUploadHeaders({ accessToken: 'invalid' })).toBe(401);
});

test('an upload by the wrong role is refused before its body is read', async () => {
  const school = await server.createSchool();

  expect(await sendUploadHeaders(await school.addGuardian())).toBe(403);
});

test('an oversized list is refused before its items are validated', async () => {
  const { admin } = await server.createSchool();

  const request = server.call(admin, 'approveRequests', { requestIds: Array(100_000).fill(0) });

  await expect(request).rejects.toMatchObject({ field: 'requestIds', issue: { code: 'listSize' } });
});
