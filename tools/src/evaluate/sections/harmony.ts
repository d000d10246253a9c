import type { Dataset } from '../../dataset/dataset';
import type { Metric } from '../metrics';

export async function evaluateHarmony(dataset: Dataset): Promise<Metric[]> {
  return [];
}
