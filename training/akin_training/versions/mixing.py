"""Effects and mastering at `HALF_SAMPLE_RATE_HZ`, cheap enough for thousands of recordings."""

import numpy as np

from akin_training.audio import (
    HALF_SAMPLE_RATE_HZ,
    Audio,
    Samples,
    convert_decibels,
    normalise_rms,
    prepare_samples,
)
from akin_training.versions.unpitched import draw_noise, draw_steady_tone

_REFLECTION_COUNT = 14


def draw_gain(min_db: float, max_db: float, rng: np.random.Generator) -> np.float32:
    return np.float32(convert_decibels(rng.uniform(min_db, max_db)))


def add_reflections(audio: Audio, wet_gain: np.float32, rng: np.random.Generator) -> Audio:
    """Add sparse echoes, which a window of 372 ms hardly tells from reverberation."""
    delays_s = 0.005 + rng.exponential(rng.uniform(0.03, 0.2), _REFLECTION_COUNT)
    echo = audio * (wet_gain / _REFLECTION_COUNT**0.5)
    result = audio.copy()
    for delay in (delays_s * HALF_SAMPLE_RATE_HZ).astype(int):
        result[delay:] += echo[:-delay]
    return result


def master_recording(audio: Audio, rng: np.random.Generator) -> Samples:
    audio = normalise_rms(audio)
    if rng.random() < 0.75:
        audio = add_reflections(audio, draw_gain(-20, -3, rng), rng)
    if rng.random() < 0.8:
        audio += draw_noise(rng) * draw_gain(-45, -9, rng)
    if rng.random() < 0.1:
        mains_hz = float(rng.choice((50, 60, 100, 120)))
        audio += draw_steady_tone(mains_hz, rng) * draw_gain(-45, -15, rng)
    if rng.random() < 0.35:
        audio = np.tanh(audio * draw_gain(-14, 4, rng))
    return prepare_samples(audio)
