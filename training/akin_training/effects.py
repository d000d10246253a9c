"""Random studio effects for mono audio at `SAMPLE_RATE_HZ`."""

import numpy as np
import soxr
from scipy.signal import butter, lfilter, oaconvolve, sosfilt

from akin_training.audio import SAMPLE_RATE_HZ, Audio, convert_decibels, normalise_rms

_EQUALISER_RANGES_HZ = ((50, 250), (250, 2000), (2000, 9000))
_COMPRESSOR_BLOCK_SIZE = 64


def filter_audio(audio: Audio, filter_type: str, cutoff_hz: float, order: int = 2) -> Audio:
    """Apply a Butterworth filter; `filter_type` is `lowpass` or `highpass`."""
    sections = butter(order, cutoff_hz, filter_type, fs=SAMPLE_RATE_HZ, output="sos")
    return np.asarray(sosfilt(sections.astype(np.float32), audio))


def apply_equaliser(audio: Audio, rng: np.random.Generator, max_gain_db: float = 8) -> Audio:
    """Apply a low, a middle and a high peaking filter."""
    sections = []
    for frequency_range in _EQUALISER_RANGES_HZ:
        angle = 2 * np.pi * np.exp(rng.uniform(*np.log(frequency_range))) / SAMPLE_RATE_HZ
        gain = convert_decibels(rng.uniform(-max_gain_db, max_gain_db) / 2)
        alpha = np.sin(angle) / (2 * rng.uniform(0.4, 1.5))
        numerator = [1 + alpha * gain, -2 * np.cos(angle), 1 - alpha * gain]
        denominator = [1 + alpha / gain, -2 * np.cos(angle), 1 - alpha / gain]
        sections.append(np.array(numerator + denominator) / denominator[0])
    return np.asarray(sosfilt(np.array(sections, dtype=np.float32), audio))


def add_reverberation(audio: Audio, rng: np.random.Generator, wet_level_db: float) -> Audio:
    """Convolve with decaying noise whose reverberation time is 0.3 to 2.2 s."""
    sample_count = int(rng.uniform(0.3, 2.2) * SAMPLE_RATE_HZ)
    decay = np.geomspace(1, 1e-3, sample_count, dtype=np.float32)
    noise = rng.standard_normal(sample_count, dtype=np.float32)
    response = filter_audio(noise * decay, "lowpass", rng.uniform(2000, 8000), order=1)
    response[: int(rng.uniform(0.005, 0.04) * SAMPLE_RATE_HZ)] = 0
    response *= convert_decibels(wet_level_db) / np.linalg.norm(response)
    response[0] = 1
    return np.asarray(oaconvolve(audio, response)[: len(audio)])


def compress_dynamics(audio: Audio, rng: np.random.Generator) -> Audio:
    """Reduce the gain wherever the level exceeds a threshold near the RMS level."""
    normalised = normalise_rms(audio)
    block_starts = np.arange(0, len(audio), _COMPRESSOR_BLOCK_SIZE)
    power = np.add.reduceat(normalised**2, block_starts) / _COMPRESSOR_BLOCK_SIZE
    smoothing = _COMPRESSOR_BLOCK_SIZE / (rng.uniform(0.02, 0.15) * SAMPLE_RATE_HZ)
    level = np.sqrt(lfilter([smoothing], [1, smoothing - 1], power))
    threshold = convert_decibels(rng.uniform(-10, 0))
    gains = np.maximum(level / threshold, 1) ** (1 / rng.uniform(1.5, 6) - 1)
    sample_gains = np.interp(np.arange(len(audio)), block_starts, gains)
    return np.asarray(normalised * sample_gains, dtype=np.float32)


def saturate_audio(audio: Audio, drive: float) -> Audio:
    """Clip softly. A `drive` of 0.3 rounds the peaks, and 10 is heavy distortion."""
    return np.tanh(normalise_rms(audio) * np.float32(drive))


def change_speed(audio: Audio, speed_ratio: float) -> Audio:
    """Resample, which multiplies frequencies by `speed_ratio` and divides times by it."""
    return np.asarray(soxr.resample(audio, SAMPLE_RATE_HZ * speed_ratio, SAMPLE_RATE_HZ, "LQ"))


def master_mix(audio: Audio, rng: np.random.Generator) -> Audio:
    """Apply a random chain of effects that keeps times and pitches. The result has an RMS of 1."""
    if rng.random() < 0.8:
        audio = add_reverberation(audio, rng, wet_level_db=rng.uniform(-22, -6))
    audio = apply_equaliser(audio, rng, max_gain_db=6)
    if rng.random() < 0.5:
        audio = compress_dynamics(audio, rng)
    if rng.random() < 0.4:
        audio = saturate_audio(audio, drive=rng.uniform(0.15, 0.7))
    noise = rng.standard_normal(len(audio), dtype=np.float32)
    audio = normalise_rms(audio) + noise * np.float32(convert_decibels(rng.uniform(-70, -35)))
    if rng.random() < 0.15:
        audio = filter_audio(audio, "highpass", rng.uniform(60, 250))
    if rng.random() < 0.2:
        audio = filter_audio(audio, "lowpass", rng.uniform(3400, 8000), order=12)
    return normalise_rms(audio)
