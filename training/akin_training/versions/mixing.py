"""Unpitched sources and mastering at `HALF_SAMPLE_RATE_HZ`, cheap enough for 17,000 recordings."""

from functools import cache

import numpy as np
from scipy.signal import lfilter

from akin_training.audio import (
    HALF_SAMPLE_RATE_HZ,
    Audio,
    Samples,
    convert_decibels,
    halve_sample_rate,
    normalise_rms,
    prepare_samples,
)
from akin_training.songs.corpus import load_song
from akin_training.songs.song import SONG_DURATION_S, Note
from akin_training.versions.sample_sets import load_speaker
from akin_training.versions.sampler import SAMPLE_COUNT, play_notes

_DRUM_SONG_COUNT = 300
_SPEAKER_COUNT = 40
_NOISE_POLES = (0, 0.5, 0.8, 0.9, 0.95, 0.98, 0.995)
_REFLECTION_COUNT = 14


def draw_gain(min_db: float, max_db: float, rng: np.random.Generator) -> np.float32:
    return np.float32(convert_decibels(rng.uniform(min_db, max_db)))


def draw_drums(rng: np.random.Generator) -> Audio:
    stems = _load_drum_stems()
    stem = np.roll(stems[rng.integers(len(stems))], rng.integers(SAMPLE_COUNT))
    return normalise_rms(stem.astype(np.float32))


def draw_speech(rng: np.random.Generator) -> Audio:
    speaker = load_speaker(int(rng.integers(_SPEAKER_COUNT)))
    pitch = speaker.notes[:, 2].mean()
    syllable_s = rng.uniform(0.13, 0.3)
    notes = [
        Note(start_s, start_s + syllable_s, round(rng.normal(pitch, 4)), int(rng.integers(70, 110)))
        for start_s in np.arange(0, SONG_DURATION_S, syllable_s).tolist()
        if rng.random() < 0.85
    ]
    return play_notes(notes, speaker, rng.random(), 0.03, rng)


def draw_noise(rng: np.random.Generator) -> Audio:
    noise = _create_noise(rng.choice(_NOISE_POLES))
    return noise[rng.integers(len(noise) - SAMPLE_COUNT) :][:SAMPLE_COUNT]


def draw_steady_tone(frequency_hz: float, rng: np.random.Generator) -> Audio:
    """Return a tone of up to 40 harmonics that repeats every second."""
    spectrum = np.zeros(HALF_SAMPLE_RATE_HZ // 2 + 1)
    partials = spectrum[:: round(frequency_hz)][
        1 : rng.choice((2, 2, 5, 10, 41)) : rng.choice((1, 1, 2))
    ]
    partials[:] = np.arange(1, len(partials) + 1) ** -rng.uniform(0.5, 2)
    period = np.fft.irfft(1j * spectrum, HALF_SAMPLE_RATE_HZ).astype(np.float32)
    return normalise_rms(np.tile(period, SONG_DURATION_S))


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


@cache
def _load_drum_stems() -> list[Samples]:
    return [
        halve_sample_rate(prepare_samples(audio))
        for index in range(_DRUM_SONG_COUNT)
        for part, audio in load_song(index)[1]
        if not part.is_pitched
    ]


@cache
def _create_noise(pole: float) -> Audio:
    white_noise = np.random.default_rng(0).standard_normal(10 * SAMPLE_COUNT)
    return normalise_rms(lfilter([1], [1, -pole], white_noise).astype(np.float32))
