import fs from 'node:fs';
import path from 'node:path';
import Ajv from 'ajv';
import YAML from 'yaml';
import { SERVER_DIRECTORY } from '../stack/paths';
import { buildInvalid } from './errors';

const contract = YAML.parse(
  fs.readFileSync(path.join(SERVER_DIRECTORY, 'openapi.yaml'), 'utf8'),
);
const ajv = new Ajv({
  nullable: true,
  unknownFormats: 'ignore',
  jsonPointers: true,
  logger: false,
});
ajv.addSchema(contract, 'contract');

/** Throws a validation refusal unless `value` matches the contract's schema `schemaName`. */
export const assertMatchesSchema = (schemaName, value) => {
  if (!ajv.validate(`contract#/components/schemas/${schemaName}`, value)) {
    const [{ dataPath, params }] = ajv.errors;
    const field = [
      ...dataPath.split('/'),
      params.missingProperty,
      params.additionalProperty,
    ]
      .filter(Boolean)
      .join('.');
    throw buildInvalid(field, `Check ${field} and try again.`);
  }
};
