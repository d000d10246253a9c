import type { Dataset } from '../../dataset/dataset';
import type { Metric } from '../metrics';

export async function evaluateMelody(dataset: Dataset): Promise<Metric[]> {
  return [];
}
