import type { Dataset } from '../../dataset/dataset';
import type { Metric } from '../metrics';

export async function evaluateOtherVersion(
  dataset: Dataset,
): Promise<Metric[]> {
  return [];
}
