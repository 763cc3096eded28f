import { createTemporaryDatabase } from '../../dev/database';

/** Migrates one template database, which every test server clones. */
export default async function createTemplateDatabase() {
  const template = await createTemporaryDatabase();
  process.env.TEMPLATE_DATABASE_NAME = template.name;
  return () => template.drop();
}
