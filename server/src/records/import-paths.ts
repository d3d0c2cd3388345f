import type { Context } from '../context';
import { OperatorError } from '../operator-error';
import { openFile } from '../tables';
import { importContents, type ContentsOptions } from './import-contents';
import { listFiles } from './list-files';
import {
  sumReports,
  type FileReport,
  type ImportReport,
  type SourceReport,
} from './report';

export interface ImportOptions extends ContentsOptions {
  /** Called before each file, and once more with no file at the end. */
  onProgress?(progress: { done: number; total: number; file?: string }): void;
}

const FILE_FAULTS: Record<string, string> = {
  ENOENT: 'There is no such file or folder.',
  ENOTDIR: 'There is no such file or folder.',
  EACCES: 'This user is not allowed to read it.',
  EPERM: 'This user is not allowed to read it.',
  EBUSY: 'Another program has locked it. Close it there first.',
  ELOOP: 'It is a link that leads back to itself.',
};

async function importFile(
  context: Context,
  file: string,
  options: ImportOptions,
): Promise<SourceReport[]> {
  try {
    return await importContents(context, await openFile(file), options);
  } catch (error) {
    const cause =
      error instanceof OperatorError
        ? error.message
        : FILE_FAULTS[(error as NodeJS.ErrnoException).code ?? ''];
    if (cause === undefined) throw error;
    return [{ kind: 'refused', changed: false, cause }];
  }
}

/** Imports every file at or under the paths, each in its own transaction. A refused file does not stop the others. */
export async function importPaths(
  context: Context,
  paths: readonly string[],
  options: ImportOptions = {},
): Promise<ImportReport> {
  if (context.sample && !options.allowSample) {
    throw new OperatorError(
      'This is the demo’s store, which holds sample data only. Point VILLA_DATA_DIR at another folder.',
    );
  }
  const files = await listFiles(paths);
  const reports: FileReport[] = [];
  for (const [done, file] of files.entries()) {
    options.onProgress?.({ done, total: files.length, file });
    for (const report of await importFile(context, file, options))
      reports.push({ file, ...report });
  }
  options.onProgress?.({ done: files.length, total: files.length });
  return sumReports(reports);
}
