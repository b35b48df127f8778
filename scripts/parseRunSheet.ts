import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { dateSchema } from '@cuelight/domain';
import { parseRunSheet, RunSheetError, stopOcrWorker } from '@cuelight/parser';
import { z } from 'zod';

const USAGE = `Usage: npm run -s parse -- FILE... [--start-date YYYY-MM-DD]
       npm run -s parse -- --manifest FILE

Several FILEs are images of the pages of one sheet.
The manifest is a JSON array of {"path", "startDate"}. Each entry prints one line of JSON.`;
const EXIT_REFUSED = 1;
const EXIT_USAGE = 2;

const manifestSchema = z.array(z.object({ path: z.string(), startDate: dateSchema.optional() }));

/** npm runs a script in the project's root, and keeps the caller's directory in INIT_CWD. */
function readInput(filePath: string): Promise<Buffer> {
  return readFile(path.resolve(process.env.INIT_CWD ?? '.', filePath));
}

function getMessage(error: unknown): string {
  if (error instanceof RunSheetError) return error.userMessage;
  if (error instanceof z.ZodError) return z.prettifyError(error);
  return error instanceof Error ? error.message : String(error);
}

async function parseFiles(paths: string[], startDate: string | undefined): Promise<object> {
  try {
    const files = await Promise.all(
      paths.map(async (filePath) => ({
        name: path.basename(filePath),
        bytes: await readInput(filePath),
      })),
    );
    return { path: paths[0], ...(await parseRunSheet({ files, startDate })) };
  } catch (error) {
    const reason = error instanceof RunSheetError ? error.reason : undefined;
    return { path: paths[0], error: getMessage(error), reason };
  }
}

async function runCommand(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'start-date': { type: 'string' },
      manifest: { type: 'string' },
      help: { type: 'boolean' },
    },
  });
  const startDate = values['start-date'];
  if (values.help) {
    console.log(USAGE);
  } else if (startDate !== undefined && !dateSchema.safeParse(startDate).success) {
    throw new Error(`--start-date must be a date as YYYY-MM-DD; received "${startDate}".`);
  } else if (values.manifest !== undefined && positionals.length === 0) {
    const manifest = manifestSchema.parse(JSON.parse(String(await readInput(values.manifest))));
    for (const entry of manifest) {
      console.log(JSON.stringify(await parseFiles([entry.path], entry.startDate ?? startDate)));
    }
  } else if (values.manifest === undefined && positionals.length > 0) {
    const result = await parseFiles(positionals, startDate);
    console.log(JSON.stringify(result, null, process.stdout.isTTY ? 2 : 0));
    if ('error' in result) process.exitCode = EXIT_REFUSED;
  } else {
    throw new Error('Expected either FILE or --manifest.');
  }
}

runCommand()
  .catch((error: unknown) => {
    console.error(`${getMessage(error)}\n\n${USAGE}`);
    process.exitCode = EXIT_USAGE;
  })
  .finally(stopOcrWorker);
