import type { Formula } from '../domain/scoring/formula';
import { createLookup } from './createLookup';
import formulasJson from './json/formulas.json';
import nationalFormulasJson from './json/national-formulas.json';

export const formulas = [...formulasJson, ...nationalFormulasJson] as Formula[];

export const { get: getFormula } = createLookup('formulaId', formulas);
