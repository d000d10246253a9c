"""Sings a list of notes with a random voice."""

import itertools
import math
from collections.abc import Sequence
from dataclasses import dataclass

import numba
import numpy as np
from numpy.typing import NDArray

from akin_training.audio import SAMPLE_RATE_HZ, Audio, convert_decibels, normalise_rms
from akin_training.effects import filter_audio
from akin_training.songs.song import Note
from akin_training.voice.articulation import Articulation, draw_articulation
from akin_training.voice.curves import BLOCK_SIZE_SAMPLES, Curve, draw_fluctuation, smooth_curve
from akin_training.voice.intonation import draw_pitch_curve

_MAX_LEGATO_GAP_S = 0.13
_NYQUIST_HZ = SAMPLE_RATE_HZ / 2
_WAVETABLE_SIZE = 8192
_HARMONIC_NUMBERS = np.arange(1, 65)
_HARMONIC_WAVES = np.sin(
    2 * np.pi * np.outer(_HARMONIC_NUMBERS, np.arange(_WAVETABLE_SIZE)) / _WAVETABLE_SIZE
).astype(np.float32)


@dataclass(frozen=True)
class Voice:
    audio: Audio
    """Dry, at `SAMPLE_RATE_HZ`, with an RMS of 1."""
    pitches: Curve
    """Fractional MIDI pitch at `BLOCK_RATE_HZ`, or 0 when unvoiced."""


def synthesise_voice(
    notes: Sequence[Note], sample_count: int, rng: np.random.Generator, is_hummed: bool = False
) -> Voice:
    """`notes` must be monophonic, in order and not empty."""
    block_count = math.ceil(sample_count / BLOCK_SIZE_SAMPLES)
    legato_notes = _close_gaps(notes)
    pitches = draw_pitch_curve(legato_notes, block_count, rng)
    articulation = draw_articulation(legato_notes, block_count, is_hummed, rng)
    frequencies_hz = 440 * 2 ** ((pitches - 69) / 12)

    noise = rng.standard_normal(block_count * BLOCK_SIZE_SAMPLES, dtype=np.float32)
    source = _synthesise_source(frequencies_hz, noise, rng)
    vowels = _apply_resonators(source, *_draw_formants(articulation, frequencies_hz, rng))
    # A singer evens out most of the level differences between vowels.
    power = smooth_curve(np.mean(vowels.reshape(block_count, -1) ** 2, axis=1), 0.015)
    vowels *= _interpolate_blocks(articulation.voicing * articulation.gains / power**0.4)
    frication = filter_audio(noise, "highpass", rng.uniform(1200, 4500))
    audio = normalise_rms(vowels) + frication * _interpolate_blocks(articulation.frication_gains)
    return Voice(normalise_rms(audio[:sample_count]), pitches * (articulation.voicing > 0.4))


def _close_gaps(notes: Sequence[Note]) -> list[Note]:
    joined = [
        note._replace(end_s=following.start_s)
        if following.start_s - note.end_s < _MAX_LEGATO_GAP_S
        else note
        for note, following in itertools.pairwise(notes)
    ]
    return [*joined, notes[-1]]


def _interpolate_blocks(curve: Curve) -> Audio:
    values = curve.astype(np.float32)
    fractions = np.linspace(0, 1, BLOCK_SIZE_SAMPLES, endpoint=False, dtype=np.float32)
    slopes = np.diff(values, append=values[-1])
    return np.ravel(values[:, None] + slopes[:, None] * fractions)


def _synthesise_source(frequencies_hz: Curve, noise: Audio, rng: np.random.Generator) -> Audio:
    """Return band-limited glottal pulses with aspiration noise and occasional roughness."""
    amplitudes = _HARMONIC_NUMBERS ** -rng.uniform(0.3, 1.6)
    amplitudes *= rng.lognormal(0, 0.2, len(amplitudes))
    amplitudes[0] *= convert_decibels(rng.uniform(-10, 6))
    # Row i holds one period of the first i + 1 harmonics.
    wavetables = np.cumsum(amplitudes.astype(np.float32)[:, None] * _HARMONIC_WAVES, axis=0)
    rows = np.minimum(_NYQUIST_HZ // frequencies_hz, len(wavetables)).astype(int) - 1
    cycles = np.cumsum(np.repeat(frequencies_hz / SAMPLE_RATE_HZ, BLOCK_SIZE_SAMPLES))
    periods, phases = np.divmod((cycles * _WAVETABLE_SIZE).astype(int), _WAVETABLE_SIZE)
    pulses = wavetables[np.repeat(rows, BLOCK_SIZE_SAMPLES), phases]

    block_count = len(frequencies_hz)
    roughness = rng.random() ** 3 * np.clip(draw_fluctuation(block_count, 3, rng), 0, 0.7)
    pulses *= 1 - _interpolate_blocks(roughness) * (periods & 1).astype(np.float32)
    aspiration_level = amplitudes[2:8].mean() * convert_decibels(rng.uniform(-26, -2))
    aspiration = aspiration_level * np.exp(0.5 * draw_fluctuation(block_count, 4, rng))
    return np.asarray(pulses + noise * _interpolate_blocks(aspiration))


def _draw_formants(
    articulation: Articulation, frequencies_hz: Curve, rng: np.random.Generator
) -> tuple[Curve, Curve]:
    """Return centre frequencies and bandwidths in Hz, each as `[block, formant]`."""
    # Evenly spaced formants up to the Nyquist frequency give a cascade with no spectral tilt.
    formant_count = rng.choice((10, 11) if np.median(frequencies_hz) < 240 else (9, 9, 10, 11))
    spacing_hz = _NYQUIST_HZ / formant_count
    centres_hz = np.tile((np.arange(formant_count) + 0.5) * spacing_hz, (len(frequencies_hz), 1))
    centres_hz[:, :3] = articulation.formants_hz * spacing_hz / 1000 * rng.normal(1, 0.04, 3)
    centres_hz[:, 3:5] *= rng.uniform(0.86, 1.04, 2)
    # On high notes a singer raises the first formant to the fundamental.
    centres_hz[:, 0] = np.maximum(centres_hz[:, 0], frequencies_hz)
    bandwidths_hz = (60 + 0.04 * centres_hz) * rng.uniform(0.6, 1.6)
    bandwidths_hz[:, 1:] *= articulation.bandwidth_factors[:, None]
    # A resonator at 0 Hz is a low-pass filter, which makes quiet passages darker.
    lowpass_bandwidths_hz = rng.lognormal(np.log(7000), 0.6) * articulation.gains**0.8
    return np.pad(centres_hz, ((0, 0), (0, 1))), np.c_[bandwidths_hz, lowpass_bandwidths_hz]


def _run_resonator_cascade(
    source: NDArray[np.float32], centres_hz: Curve, bandwidths_hz: Curve
) -> NDArray[np.float32]:
    """Filter with a series of two-pole resonators, each with a gain of 1 at 0 Hz."""
    output = np.empty_like(source)
    block_count, formant_count = centres_hz.shape
    delayed_once = np.zeros(formant_count)
    delayed_twice = np.zeros(formant_count)
    for block in range(block_count):
        radii = np.exp(-np.pi * bandwidths_hz[block] / SAMPLE_RATE_HZ)
        first_gains = 2 * radii * np.cos(2 * np.pi * centres_hz[block] / SAMPLE_RATE_HZ)
        second_gains = -radii * radii
        input_gains = 1 - first_gains - second_gains
        for index in range(block * BLOCK_SIZE_SAMPLES, (block + 1) * BLOCK_SIZE_SAMPLES):
            value = float(source[index])
            for formant in range(formant_count):
                value = input_gains[formant] * value + (
                    first_gains[formant] * delayed_once[formant]
                    + second_gains[formant] * delayed_twice[formant]
                )
                delayed_twice[formant] = delayed_once[formant]
                delayed_once[formant] = value
            output[index] = value
    return output


_apply_resonators = numba.njit(_run_resonator_cascade)
