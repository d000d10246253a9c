"""Recorded one-shot sounds."""

from pathlib import Path

import numpy as np
import soundfile
import soxr

from akin_training.audio import SAMPLE_RATE_HZ, Audio

_MAX_DURATION_S = 2.5


def load_recording(path: Path) -> Audio:
    """Return the start of an audio file as mono at `SAMPLE_RATE_HZ`, with a peak of 1."""
    with soundfile.SoundFile(path) as file:
        frames = file.read(int(_MAX_DURATION_S * file.samplerate), "float32", always_2d=True)
        audio = soxr.resample(frames[:, 0], file.samplerate, SAMPLE_RATE_HZ)
    return np.asarray(audio / max(np.abs(audio).max(), np.float32(1e-9)))


def add_sound(audio: Audio, sound: Audio, start_s: float) -> None:
    """Add as much of `sound` to `audio` as fits after `start_s`."""
    target = audio[round(start_s * SAMPLE_RATE_HZ) :][: len(sound)]
    target += sound[: len(target)]
