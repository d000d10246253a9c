"""Control curves, which hold one value per block of samples."""

import numpy as np
from numpy.typing import NDArray
from scipy.ndimage import gaussian_filter1d

from akin_training.audio import SAMPLE_RATE_HZ

BLOCK_SIZE_SAMPLES = 64
BLOCK_RATE_HZ = SAMPLE_RATE_HZ / BLOCK_SIZE_SAMPLES

type Curve = NDArray[np.float64]


def get_blocks(start_s: float, end_s: float) -> slice:
    return slice(max(0, round(start_s * BLOCK_RATE_HZ)), max(0, round(end_s * BLOCK_RATE_HZ)))


def smooth_curve(curve: Curve, deviation_s: float) -> Curve:
    """Apply a Gaussian filter along the first axis."""
    return np.asarray(gaussian_filter1d(curve, deviation_s * BLOCK_RATE_HZ, axis=0, truncate=3))


def draw_fluctuation(block_count: int, rate_hz: float, rng: np.random.Generator) -> Curve:
    """Interpolate between standard normal values that are drawn `rate_hz` times a second."""
    positions = np.arange(block_count) * rate_hz / BLOCK_RATE_HZ
    values = rng.standard_normal(int(positions[-1]) + 2)
    return np.asarray(np.interp(positions, np.arange(len(values)), values))
