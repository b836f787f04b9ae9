import { makePgliteTemplate } from '../../server/test/support/templates.ts';

export default async function setUp() {
  const { templates, remove } = await makePgliteTemplate();
  process.env.PGLITE_TEMPLATE = templates.pgliteDir;
  return remove;
}
