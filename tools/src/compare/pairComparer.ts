import type { ComparisonResult, TrackFeatures } from '@akin/engine';
import type { FileRejection } from '@akin/engine-node';

import { createFilePool, type FilePool } from '../createFilePool';

/** Absolute paths of A and B. */
export type FilePair = readonly [string, string];

/** Compares known pairs. Each file is analysed once, and its features are released after its last pair. */
export class PairComparer {
  private readonly pool: FilePool;
  private readonly coverCheck: boolean;
  private readonly analyses = new Map<
    string,
    Promise<TrackFeatures | FileRejection>
  >();
  private readonly remainingUseCounts = new Map<string, number>();

  constructor(pairs: readonly FilePair[], coverCheck: boolean) {
    for (const filePath of pairs.flat()) {
      this.changeUseCount(filePath, 1);
    }
    this.pool = createFilePool(this.remainingUseCounts.size);
    this.coverCheck = coverCheck;
  }

  async comparePair(pair: FilePair): Promise<ComparisonResult | FileRejection> {
    const [featuresA, featuresB] = await Promise.all(
      pair.map(filePath => this.takeAnalysis(filePath)),
    );
    if ('errorCode' in featuresA) {
      return featuresA;
    }
    if ('errorCode' in featuresB) {
      return featuresB;
    }
    return this.pool.runTask('compareTracks', {
      featuresA,
      featuresB,
      coverCheck: this.coverCheck,
    });
  }

  close(): Promise<void> {
    return this.pool.close();
  }

  private takeAnalysis(
    filePath: string,
  ): Promise<TrackFeatures | FileRejection> {
    const analysis =
      this.analyses.get(filePath) ?? this.pool.runTask('analyseFile', filePath);
    if (this.changeUseCount(filePath, -1) > 0) {
      this.analyses.set(filePath, analysis);
    } else {
      this.analyses.delete(filePath);
    }
    return analysis;
  }

  private changeUseCount(filePath: string, change: number): number {
    const useCount = (this.remainingUseCounts.get(filePath) ?? 0) + change;
    this.remainingUseCounts.set(filePath, useCount);
    return useCount;
  }
}
