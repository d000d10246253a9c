"""Drums, speech, noise and steady tones at `HALF_SAMPLE_RATE_HZ`, each with an RMS of 1."""

from functools import cache

import numpy as np
from scipy.signal import lfilter

from akin_training.audio import HALF_SAMPLE_RATE_HZ, Audio, normalise_rms
from akin_training.songs.song import SONG_DURATION_S, Note
from akin_training.versions.sample_sets import load_drum_track, load_speaker, load_utterance
from akin_training.versions.sampler import SAMPLE_COUNT, SampleSet, play_notes

_DRUM_TRACK_COUNT = 240
_SPEAKER_COUNT = 40
_UTTERANCE_COUNT = 240
_NOISE_POLES = (0, 0.5, 0.8, 0.9, 0.95, 0.98, 0.995)


def draw_drums(rng: np.random.Generator) -> Audio:
    return _play_loop(load_drum_track(int(rng.integers(_DRUM_TRACK_COUNT))), rng)


def draw_speech(rng: np.random.Generator) -> Audio:
    """Return synthesised sentences or a sequence of recorded syllables."""
    if rng.random() < 0.5:
        return _play_loop(load_utterance(int(rng.integers(_UTTERANCE_COUNT))), rng)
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


def _play_loop(sample_set: SampleSet, rng: np.random.Generator) -> Audio:
    loop = sample_set.samples[::2].astype(np.float32)
    return normalise_rms(np.resize(np.roll(loop, rng.integers(len(loop))), SAMPLE_COUNT))


@cache
def _create_noise(pole: float) -> Audio:
    white_noise = np.random.default_rng(0).standard_normal(10 * SAMPLE_COUNT)
    return normalise_rms(lfilter([1], [1, -pole], white_noise).astype(np.float32))
