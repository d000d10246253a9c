"""Melodies as a sequencer or a tone generator plays them: dry, steady and in any register."""

from collections.abc import Sequence
from dataclasses import replace

import numpy as np
from scipy.signal.windows import tukey

from akin_training.audio import SAMPLE_RATE_HZ, Audio, convert_decibels, normalise_rms
from akin_training.melody.lead_stems import (
    BLOCK_COUNT,
    LEAD_PROGRAMS,
    SAMPLE_COUNT,
    label_notes,
    move_to_register,
)
from akin_training.melody.mixes import Mix
from akin_training.mixes.recordings import add_sound
from akin_training.songs.corpus import Stem, mix_stems
from akin_training.songs.render import SOUNDFONT_NAMES, render_part
from akin_training.songs.song import SONG_DURATION_S, Note, Song

_BASS_PROGRAMS = (32, 33, 34, 38)
_WAVETABLE_SIZE = 4096


def create_plain_mix(song: Song, stems: list[Stem], rng: np.random.Generator) -> Mix:
    is_accompanied = rng.random() < 0.3
    centre_pitch = rng.uniform(62, 82) if is_accompanied else rng.triangular(42, 46, 90)
    notes = move_to_register(song.parts[-1].notes, centre_pitch)
    if is_accompanied or rng.random() < 0.45:
        audio = _render_oscillator(notes, rng)
    else:
        program = int(rng.choice(LEAD_PROGRAMS + _BASS_PROGRAMS)) if rng.random() < 0.7 else 0
        part = replace(song.parts[-1], program=program, notes=notes)
        audio = normalise_rms(render_part(part, rng.choice(SOUNDFONT_NAMES), SONG_DURATION_S))

    if is_accompanied:
        accompaniment = [
            (part, _render_oscillator(part.notes, rng) if part.is_pitched else stem)
            for part, stem in stems[:-1]
        ]
        audio += mix_stems(accompaniment, rng) * convert_decibels(rng.uniform(-8, 3))
    return Mix(audio, np.zeros(BLOCK_COUNT), label_notes(notes))


def _render_oscillator(notes: Sequence[Note], rng: np.random.Generator) -> Audio:
    """Play `notes` with one waveform, from a sine to a sawtooth or a square wave."""
    harmonics = np.arange(1, rng.choice((2, 2, 3, 4, 6, 9)), rng.choice((1, 1, 2)))
    phases = np.linspace(0, 2 * np.pi, _WAVETABLE_SIZE, endpoint=False)
    wavetable = harmonics ** -rng.uniform(1, 2) @ np.sin(np.outer(harmonics, phases))
    decay_rate = rng.choice((0, rng.uniform(0, 4)))
    audio = np.zeros(SAMPLE_COUNT, dtype=np.float32)
    for note in notes:
        times_s = np.arange(0, max(0.04, note.end_s - note.start_s), 1 / SAMPLE_RATE_HZ)
        cycles = 440 * 2 ** ((note.pitch - 69) / 12) * times_s
        envelope = np.exp(-decay_rate * times_s) * tukey(len(times_s), 0.02 / times_s[-1])
        waveform = wavetable[(cycles * _WAVETABLE_SIZE).astype(int) % _WAVETABLE_SIZE]
        add_sound(audio, envelope * waveform, note.start_s)
    return normalise_rms(audio)
