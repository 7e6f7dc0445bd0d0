import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as v from 'valibot';
import { dependencies } from '../package.json';

/** A blank line, or the lone full stop that stands for one in a Debian copyright file. */
const PARAGRAPH_SEPARATOR = /\n[\s.]*\n/;
/** The lists of source paths in a Debian copyright file, which are not part of its notices. */
const FILES_FIELD = /^Files:.*\n( .*\n)*/gm;

const packageSchema = v.object({ license: v.string() });

function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

/** Removes the line breaks within each paragraph, so that the text wraps to a phone's width. */
function readNotice(path: string): string {
  return readText(path)
    .replace(FILES_FIELD, '')
    .split(PARAGRAPH_SEPARATOR)
    .map((paragraph) =>
      paragraph
        .replace(/[-=]{4,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean)
    .join('\n\n');
}

function readLibraryLicense(packageName: string) {
  const directory = join('node_modules', packageName);
  const fileName = readdirSync(directory).find((name) => /^licen[cs]e(\.\w+)?$/i.test(name));
  if (!fileName) throw new Error(`No license file in ${directory}`);

  const { license } = v.parse(packageSchema, JSON.parse(readText(join(directory, 'package.json'))));
  return { id: packageName, license, text: readNotice(join(directory, fileName)) };
}

/** Reads the notices of the bundled assets and of every dependency in package.json. */
export function readLicenses() {
  return {
    assets: {
      voice: readNotice('assets/audio/NOTICE.txt'),
      font: readNotice('node_modules/@expo-google-fonts/inter/LICENSE_FONT'),
      // @expo/vector-icons ships the Ionicons font without its license.
      icons: readNotice('assets/licenses/ionicons.txt'),
    },
    libraries: Object.keys(dependencies).map(readLibraryLicense),
  };
}
