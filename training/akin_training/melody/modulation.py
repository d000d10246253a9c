"""Vibrato and chorus for instruments, so that an unsteady partial is not always a voice."""

import numpy as np

from akin_training.audio import SAMPLE_RATE_HZ, Audio


def add_chorus(audio: Audio, rng: np.random.Generator) -> Audio:
    """Modulate the pitch by up to 30 cents. With little of the dry signal this is vibrato."""
    positions = np.arange(len(audio))
    angular_rate = 2 * np.pi * rng.choice((rng.uniform(0.4, 3), rng.uniform(4, 7))) / SAMPLE_RATE_HZ
    depth_samples = rng.uniform(0.002, 0.018) / angular_rate
    delays = depth_samples * np.sin(angular_rate * positions)
    modulated = np.interp(positions + delays, positions, audio).astype(np.float32)
    return np.asarray(modulated + rng.random() ** 2 * audio)
