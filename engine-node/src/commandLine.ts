import path from 'node:path';

/** npm runs scripts in the repository root, and keeps the caller's directory in `INIT_CWD`. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', argument);
}

export function exitWithError(error: Error): never {
  console.error(`error: ${error.message}`);
  process.exit(1);
}
