interface NodeRequire {
  /** Makes Metro bundle the matching files. The result maps `./name.ext` to an asset id. */
  context(
    directory: string,
    isRecursive: boolean,
    pattern: RegExp,
  ): (relativePath: string) => number;
}

/** Runs a full garbage collection. Hermes defines it, outside its documented API. */
// eslint-disable-next-line no-var
declare var gc: (() => void) | undefined;
