import { existsSync } from 'node:fs';
import path from 'node:path';

/** Returns the path of the first file named `name` on `PATH`. */
export function findExecutable(name: string): string | undefined {
  const searchPath: string = process.env.PATH ?? '';
  return searchPath
    .split(path.delimiter)
    .map(directory => path.join(directory, name))
    .find(existsSync);
}
