"""Creates one labelled mix from a seed."""

import itertools
from dataclasses import dataclass

import numpy as np

from akin_training.audio import SAMPLE_RATE_HZ, Audio
from akin_training.effects import change_speed, filter_audio, master_mix
from akin_training.mixes.performance import VOICE_PROGRAM, perform_stem
from akin_training.mixes.recorded_voice import speak_notes
from akin_training.songs.corpus import SONG_COUNT, Stem, balance_stem, load_song
from akin_training.songs.song import SONG_DURATION_S, Note, Part, Song

MIX_SIZE_SAMPLES = 768 * 512

_SPEED_RANGE = (0.89, 1.12)
_NON_MUSIC_PROBABILITY = 0.03
_SOLO_PROBABILITY = 0.08
_MUTE_PROBABILITY = 0.1
_SOUND_EFFECT_PROGRAM = 122


@dataclass(frozen=True)
class Mix:
    audio: Audio
    """`MIX_SIZE_SAMPLES` long, mastered."""
    song: Song | None
    """None for speech, noise and tones."""
    stems: list[Stem]
    """At their levels in the mix."""
    speed_ratio: float
    """Times in `song` and `stems` divided by this are times in `audio`."""


def create_mix(seed: int) -> Mix:
    rng = np.random.default_rng(seed)
    if rng.random() < _NON_MUSIC_PROBABILITY:
        song, stems = None, [_create_non_music(rng)]
    else:
        song, stems = load_song(seed % SONG_COUNT)
        stems = [perform_stem(stem, song, rng) for stem in _select_stems(stems, rng)]
    stems = [(stem[0], balance_stem(stem, rng)) for stem in stems]
    speed_ratio = rng.uniform(*_SPEED_RANGE)
    dry = change_speed(np.sum([audio for _, audio in stems], axis=0), speed_ratio)
    return Mix(master_mix(dry[:MIX_SIZE_SAMPLES], rng), song, stems, speed_ratio)


def _select_stems(stems: list[Stem], rng: np.random.Generator) -> list[Stem]:
    if rng.random() < _SOLO_PROBABILITY:
        # Index -1 gives the lead a second chance.
        return [stems[rng.integers(-1, len(stems))]]
    return [stem for stem in stems if rng.random() > _MUTE_PROBABILITY] or stems


def _create_non_music(rng: np.random.Generator) -> Stem:
    sample_count = SONG_DURATION_S * SAMPLE_RATE_HZ
    if rng.random() < 0.6:
        times_s = np.cumsum(rng.lognormal(np.log(0.2), 0.5, 100))
        notes = [Note(start_s, end_s, 0, 100) for start_s, end_s in itertools.pairwise(times_s)]
        return Part("lead", VOICE_PROGRAM, notes), speak_notes(notes, sample_count, rng)
    if rng.random() < 0.7:
        noise = rng.standard_normal(sample_count, dtype=np.float32)
        audio = filter_audio(noise, "lowpass", float(rng.choice((100, 1000, 10000))), order=1)
    else:
        angle_per_sample = 2 * np.pi * rng.uniform(60, 1500) / SAMPLE_RATE_HZ
        audio = np.sin(angle_per_sample * np.arange(sample_count)).astype(np.float32)
    return Part("lead", _SOUND_EFFECT_PROGRAM, []), audio
