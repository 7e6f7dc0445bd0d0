import { writeFileSync } from 'node:fs';
import { readLicenses } from './licenses';

writeFileSync('src/data/json/licenses.json', `${JSON.stringify(readLicenses(), null, 2)}\n`);
