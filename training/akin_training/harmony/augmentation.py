"""Random degradation, applied directly to `[frame, bin]` levels in steps of 0.5 dB."""

import numpy as np
from numpy.typing import NDArray

from akin_training.harmony.network import BIN_COUNT
from akin_training.versions.recording import NO_TRIAD_CLASS, Recording

type _Decibels = NDArray[np.floating]

_OCTAVES = np.linspace(0, 7, BIN_COUNT)
_EQUALISER_OCTAVES = np.linspace(0, 7, 10)
_MAX_LEADING_SILENCE_FRAMES = 5
_NEPERS_PER_POWER_DECIBEL = np.float32(np.log(10) / 10)


def degrade_levels(corpus: Recording, index: int, rng: np.random.Generator) -> NDArray[np.uint8]:
    """Return the levels of one recording, as dense, detuned and filtered as real ones can be."""
    decibels: _Decibels = corpus.levels[index] * np.float32(0.5)
    is_atonal = corpus.key == NO_TRIAD_CLASS
    if is_atonal[index]:
        decibels = _shift_bins(decibels, 18, rng)
    elif np.all(corpus.chords[index] == NO_TRIAD_CLASS) and rng.random() < 0.5:
        decibels = _detune_notes(decibels, rng)
    elif rng.random() < 0.12:
        decibels = _shift_bins(decibels, 1, rng)

    is_accompanied = np.all(corpus.chords[index, _MAX_LEADING_SILENCE_FRAMES:] != NO_TRIAD_CLASS)
    if is_accompanied and rng.random() < 0.25:
        other_song = corpus.levels[rng.integers(len(corpus.levels))] * np.float32(0.5)
        decibels = _mix_levels(decibels, _shift_bins(other_song, 9, rng), rng.uniform(-20, -8))
    if rng.random() < 0.4:
        noise = corpus.levels[rng.choice(np.flatnonzero(is_atonal))] * np.float32(0.5)
        gain_db = rng.uniform(-10, 5) if is_accompanied else rng.uniform(-35, -12)
        decibels = _mix_levels(decibels, _shift_bins(noise, 18, rng), gain_db)
    if rng.random() < 0.3:
        decibels = _add_decay(decibels, rng)
    if rng.random() < 0.5:
        decibels = decibels + _draw_fluctuation(decibels.shape, rng)
    return np.clip(2 * (decibels + _draw_filter_gains(rng)), 0, 255).astype(np.uint8)


def _shift_bins(decibels: _Decibels, max_shift: int, rng: np.random.Generator) -> _Decibels:
    bins = np.arange(BIN_COUNT) + rng.integers(-max_shift, max_shift + 1)
    return decibels.take(bins, axis=1, mode="clip")


def _detune_notes(decibels: _Decibels, rng: np.random.Generator) -> _Decibels:
    """Imitate an untrained singer, whom tuning alone does not tell from a speaker."""
    spans = np.array_split(decibels, rng.integers(10, 40))
    return np.concatenate([_shift_bins(span, 1, rng) for span in spans])


def _mix_levels(decibels: _Decibels, other: _Decibels, relative_level_db: float) -> _Decibels:
    power, other_power = (np.exp(item * _NEPERS_PER_POWER_DECIBEL) for item in (decibels, other))
    gain = 10 ** (relative_level_db / 10) * power.mean() / other_power.mean()
    return np.asarray(np.log(power + gain * other_power) / _NEPERS_PER_POWER_DECIBEL)


def _add_decay(decibels: _Decibels, rng: np.random.Generator) -> _Decibels:
    """Imitate a reverberation time of 0.5 to 2.8 s."""
    ramp = rng.uniform(4, 22) * np.arange(len(decibels), dtype=np.float32)[:, None]
    tail = np.maximum.accumulate(decibels + ramp) - ramp
    return np.asarray(np.maximum(decibels, tail - rng.uniform(2, 12)))


def _draw_fluctuation(shape: tuple[int, ...], rng: np.random.Generator) -> _Decibels:
    """Imitate the beating of each partial with its echoes and with other instruments."""
    noise = rng.standard_normal(shape, dtype=np.float32)
    return (noise + np.roll(noise, 1) + np.roll(noise, 2)) * np.float32(rng.uniform(0, 1.5))


def _draw_filter_gains(rng: np.random.Generator) -> _Decibels:
    """Combine a gain, an equaliser, a low shelf, a high-pass and sometimes a low-pass filter."""
    band_gains_db = rng.normal(rng.uniform(-14, 0), 3.5, len(_EQUALISER_OCTAVES))
    gains_db = np.interp(_OCTAVES, _EQUALISER_OCTAVES, band_gains_db).astype(np.float32)
    gains_db += rng.uniform(-1, 4) * np.maximum(0, 2.5 - _OCTAVES)
    high_pass_octave = rng.uniform(1, 3.3) if rng.random() < 0.12 else rng.uniform(-0.5, 1.3)
    gains_db -= rng.uniform(6, 24) * np.maximum(0, high_pass_octave - _OCTAVES)
    if rng.random() < 0.25:
        gains_db -= rng.uniform(3, 18) * np.maximum(0, _OCTAVES - rng.uniform(4.5, 7))
    return gains_db
