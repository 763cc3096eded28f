import { DAY_MS, MAX_FILE_BYTES, MINUTE_MS } from '@attendance/contract';
import { expect, test } from 'vitest';
import { endMembership } from '../../../../test/support/notifications';
import { PDF_BYTES, PNG_BYTES, publishTestDocument, publishTestPost } from '../../../../test/support/posts';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

async function uploadFile(name: string, upload: Uint8Array) {
  const { admin } = await server.createSchool();
  return server.call(admin, 'uploadDocument', { name }, { upload });
}

async function createSignedPath() {
  const school = await server.createSchool();
  const guardian = await school.addGuardian();
  const postId = await publishTestDocument(server, school.admin);
  const { file } = await server.call(guardian, 'getPost', { postId });
  return {
    school,
    guardian,
    fileId: file!.id,
    ...(await server.call(guardian, 'getPostFilePath', { postId })),
  };
}

async function getStatus(path: string) {
  return (await server.app.inject(path)).statusCode;
}

test('the type and the extension come from the content', async () => {
  expect(await uploadFile('../plakat.html', PNG_BYTES)).toMatchObject({
    name: '.._plakat.png',
    contentType: 'image/png',
  });
});

test.each([
  ['HTML', '<!doctype html><script>alert(1)</script>'],
  ['SVG', '<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg" onload="alert(1)"/>'],
  ['a truncated archive', 'PK\u0003\u0004'],
  ['an empty file', ''],
])('%s named as a PDF is refused', async (_description, content) => {
  await expect(uploadFile('regulamin.pdf', Buffer.from(content))).rejects.toMatchObject({
    code: 'unsupported_document_type',
  });
});

test('a file of exactly 20 MB is accepted', async () => {
  const file = await uploadFile('a.pdf', Buffer.concat([PDF_BYTES], MAX_FILE_BYTES));

  expect(file.byteCount).toBe(20 * 1024 * 1024);
});

test('a file one byte over 20 MB is refused', async () => {
  await expect(uploadFile('a.pdf', Buffer.concat([PDF_BYTES], MAX_FILE_BYTES + 1))).rejects.toMatchObject({
    code: 'payload_too_large',
  });
});

test('a signed path serves the uploaded bytes without a token', async () => {
  const { path } = await createSignedPath();

  expect((await server.app.inject(path)).rawPayload).toEqual(PDF_BYTES);
});

test('a file is served with headers that forbid scripts and type sniffing', async () => {
  const { path } = await createSignedPath();

  expect((await server.app.inject(path)).headers).toMatchObject({
    'content-type': 'application/pdf',
    'content-security-policy': expect.stringContaining("default-src 'none'"),
    'x-content-type-options': 'nosniff',
  });
});

test('a signed path expires within 10 minutes', async () => {
  const { path } = await createSignedPath();

  server.clock.advanceBy(10 * MINUTE_MS);

  expect(await getStatus(path)).toBe(404);
});

test('a signed path stops working when its membership ends', async () => {
  const { guardian, path } = await createSignedPath();

  await endMembership(server, guardian);

  expect(await getStatus(path)).toBe(404);
});

test('a signed path cannot be pointed at another file', async () => {
  const { school, fileId, path } = await createSignedPath();
  const otherFile = await server.call(
    school.admin,
    'uploadDocument',
    { name: 'b.pdf' },
    { upload: PDF_BYTES },
  );

  expect(await getStatus(path.replace(fileId, otherFile.id))).toBe(404);
});

test('a file that is already attached cannot be attached to another post', async () => {
  const { school, fileId } = await createSignedPath();

  await expect(publishTestPost(server, school.admin, { fileId })).rejects.toMatchObject({ status: 404 });
});

test("another school's upload cannot be attached", async () => {
  const { admin } = await server.createSchool();
  const { id: fileId } = await uploadFile('a.pdf', PDF_BYTES);

  await expect(publishTestPost(server, admin, { fileId })).rejects.toMatchObject({ status: 404 });
});

test('after a day, only attached files remain', async () => {
  const { school, fileId } = await createSignedPath();
  await server.call(school.admin, 'uploadDocument', { name: 'b.pdf' }, { upload: PDF_BYTES });
  server.clock.advanceBy(DAY_MS + MINUTE_MS);

  await server.runSweeps();

  const files = await school.runInScope(({ db }) => db.selectFrom('files').select('id').execute());
  expect(files).toEqual([{ id: fileId }]);
});
