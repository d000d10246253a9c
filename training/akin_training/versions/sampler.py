"""A sampler, which is far cheaper than synthesising every note of every recording."""

from typing import NamedTuple

import numba
import numpy as np
from numpy.typing import NDArray

from akin_training.audio import HALF_SAMPLE_RATE_HZ, SAMPLE_RATE_HZ, Audio, Samples, normalise_rms
from akin_training.songs.song import SONG_DURATION_S, Note

SAMPLE_COUNT = SONG_DURATION_S * HALF_SAMPLE_RATE_HZ

_ATTACK_SIZE_SAMPLES = 40


class SampleSet(NamedTuple):
    samples: Samples
    """At `SAMPLE_RATE_HZ`, with nothing above the band of the half rate."""
    notes: NDArray[np.float64]
    """The fields of each `Note` in `samples`."""


def play_notes(
    notes: list[Note],
    sample_set: SampleSet,
    shift_semitones: float,
    release_s: float,
    rng: np.random.Generator,
) -> Audio:
    """Return `SAMPLE_COUNT` samples at `HALF_SAMPLE_RATE_HZ`, with an RMS of 1."""
    starts_s, ends_s, pitches, velocities = np.array(notes).reshape(-1, 4).T
    source_starts_s, source_ends_s, source_pitches, _ = sample_set.notes.T
    durations_s, source_durations_s = ends_s - starts_s, source_ends_s - source_starts_s

    # Each note takes a recorded note of similar pitch that is not much shorter or longer.
    intervals = pitches[:, None] + shift_semitones - source_pitches
    log_ratios = np.log(source_durations_s) - np.log(np.maximum(durations_s, 0.01))[:, None]
    costs = np.abs(intervals) + np.maximum(2 * log_ratios, -15 * log_ratios)
    choices = np.argmin(costs + 2 * rng.random(costs.shape), axis=1)

    intonation_errors = rng.normal(0, rng.uniform(0, 0.1), 128)[pitches.astype(int)]
    semitones = intervals[np.arange(len(notes)), choices] + intonation_errors
    speed_ratios = 2 ** (semitones / 12)
    lengths_s = np.minimum(durations_s + release_s, source_durations_s[choices] / speed_ratios)
    audio = _mix_notes(
        sample_set.samples,
        source_starts_s[choices] * SAMPLE_RATE_HZ,
        speed_ratios * SAMPLE_RATE_HZ / HALF_SAMPLE_RATE_HZ,
        (np.c_[starts_s, starts_s + lengths_s] * HALF_SAMPLE_RATE_HZ).astype(int),
        (velocities / 128) ** 2,
        release_s * HALF_SAMPLE_RATE_HZ,
    )
    return normalise_rms(audio)


def _resample_and_add_notes(
    samples: Samples,
    source_starts: NDArray[np.float64],
    steps: NDArray[np.float64],
    spans: NDArray[np.int64],
    gains: NDArray[np.float64],
    release_size_samples: float,
) -> Audio:
    audio = np.zeros(SAMPLE_COUNT, dtype=np.float32)
    for note in range(len(spans)):
        source = samples[int(source_starts[note]) :]
        target = audio[spans[note, 0] : spans[note, 1]]
        step, gain, length = steps[note], gains[note], len(target)
        for index in range(length):
            position = index * step
            whole = np.uint64(position)
            left, right = float(source[whole]), float(source[whole + np.uint64(1)])
            envelope = min(
                index / _ATTACK_SIZE_SAMPLES, 1.0, (length - index) / release_size_samples
            )
            target[index] += gain * envelope * (left + (right - left) * (position - whole))
    return audio


_mix_notes = numba.njit(_resample_and_add_notes, fastmath=True, error_model="numpy")
