import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import * as v from 'valibot';
import * as schemas from '../../test/bundledDataSchemas';

const JSON_DIRECTORY = join(__dirname, 'json');

const SCHEMAS_BY_PATH = {
  'age-groups.json': schemas.ageGroupsSchema,
  'countries.json': v.array(schemas.countrySchema),
  'disciplines.json': v.array(schemas.disciplineSchema),
  'events.json': v.array(schemas.eventSchema),
  'formulas.json': v.array(schemas.formulaSchema),
  'national-events.json': v.array(schemas.nationalEventSchema),
  'national-formulas.json': v.array(schemas.formulaSchema),
  'reference.json': schemas.referenceSchema,
  'search-keywords.json': schemas.searchKeywordsSchema,
  'specifications.json': schemas.specificationsSchema,
};

function getSchema(path) {
  const schema = dirname(path) === 'age-factors' ? schemas.editionSchema : SCHEMAS_BY_PATH[path];
  if (!schema) throw new Error(`SCHEMAS_BY_PATH has no schema for "${path}"`);
  return schema;
}

// licenses.json is generated, and holds notices instead of tables.
const paths = readdirSync(JSON_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter(
  (path) => path.endsWith('.json') && path !== 'licenses.json',
);

test.each(paths)('%s matches its schema', (path) => {
  const data = JSON.parse(readFileSync(join(JSON_DIRECTORY, path), 'utf8'));

  const { issues = [] } = v.safeParse(getSchema(path), data);

  expect(issues.map((issue) => `${v.getDotPath(issue)}: ${issue.message}`)).toEqual([]);
});
