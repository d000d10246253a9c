"""Mono audio, and its conversion to the samples of the engine's `Signal`."""

import numpy as np
from numpy.typing import NDArray
from scipy.signal import firwin, resample_poly

SAMPLE_RATE_HZ = 22050
HALF_SAMPLE_RATE_HZ = SAMPLE_RATE_HZ // 2
INT16_FULL_SCALE = 32767

type Audio = NDArray[np.float32]
type Samples = NDArray[np.int16]

# The filter of the `signal_downmix` graph.
_DECIMATION_TAPS = firwin(65, 0.48, window="hann").astype(np.float32)


def convert_decibels(level_db: float) -> float:
    """Return the amplitude ratio of `level_db`."""
    return float(10 ** (level_db / 20))


def compute_rms(audio: Audio) -> float:
    return float(np.sqrt(np.dot(audio, audio) / len(audio)))


def normalise_rms(audio: Audio) -> Audio:
    """Scale `audio` to an RMS amplitude of 1. Silence stays silent."""
    return audio / np.float32(max(compute_rms(audio), 1e-9))


def prepare_samples(audio: Audio) -> Samples:
    """Return `Signal.samples`: free of DC offset, with the peak at full scale."""
    centred = audio - np.float32(audio.mean())
    gain = INT16_FULL_SCALE / max(float(np.abs(centred).max()), 1e-9)
    return (centred * gain).astype(np.int16)


def halve_sample_rate(samples: Samples) -> Samples:
    """Return `Signal.halfRateSamples` for `Signal.samples`."""
    decimated = resample_poly(samples.astype(np.float32), 1, 2, window=_DECIMATION_TAPS)
    return np.asarray(np.clip(decimated, -INT16_FULL_SCALE, INT16_FULL_SCALE), dtype=np.int16)


def compute_rms_level(samples: Samples) -> float:
    """Return `Signal.rmsLevel` for samples without long silences."""
    return compute_rms(samples.astype(np.float32)) / INT16_FULL_SCALE
