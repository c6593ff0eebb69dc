import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../production-server';

/** Reads the commands of the first code block below `heading` on the deployment page. */
export async function readDocumentedCommands(heading: string): Promise<string[]> {
  const page = await readFile(path.join(PROJECT_DIRECTORY, 'docs/deployment.md'), 'utf8');
  const commands = page.split(`## ${heading}\n`)[1]?.match(/```sh\n(.*?)\n```/s)?.[1];
  if (!commands) throw new Error(`docs/deployment.md has no commands below "${heading}"`);
  return commands.split('\n');
}
