import { makePgliteTemplate, makePostgresTemplate } from './templates.ts';

export default async function setUp(project) {
  const make = project.name === 'pglite' ? makePgliteTemplate : makePostgresTemplate;
  const { templates, remove } = await make();
  project.provide('templates', templates);
  return remove;
}
