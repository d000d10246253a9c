"""Sung and played leads for a song, with their true pitch."""

from dataclasses import dataclass, replace
from itertools import pairwise

import numpy as np

from akin_training.audio import SAMPLE_RATE_HZ, Audio, convert_decibels, normalise_rms
from akin_training.effects import (
    add_reverberation,
    apply_equaliser,
    compress_dynamics,
    filter_audio,
)
from akin_training.melody.modulation import add_chorus
from akin_training.songs.render import SOUNDFONT_NAMES, render_part
from akin_training.songs.song import SCALES, SONG_DURATION_S, Note, Song
from akin_training.voice.curves import BLOCK_SIZE_SAMPLES, Curve, get_blocks
from akin_training.voice.synthesise import synthesise_voice

SAMPLE_COUNT = SONG_DURATION_S * SAMPLE_RATE_HZ
BLOCK_COUNT = len(range(0, SAMPLE_COUNT, BLOCK_SIZE_SAMPLES))

# Zero-based General MIDI programs. The piano is the most frequent.
_KEY_AND_STRING_PROGRAMS = (
    0,
    0,
    0,
    0,
    1,
    4,
    5,
    6,
    11,
    12,
    17,
    *range(20, 28),
    29,
    30,
    40,
    41,
    42,
    48,
)
_WIND_AND_SYNTH_PROGRAMS = (56, 57, 59, 60, *range(64, 76), 79, 80, 81, 82)
LEAD_PROGRAMS = _KEY_AND_STRING_PROGRAMS + _WIND_AND_SYNTH_PROGRAMS
_RELEASE_S = 0.03


@dataclass(frozen=True)
class Lead:
    audio: Audio
    """Has an RMS of 1 while a note sounds."""
    pitches: Curve
    """Fractional MIDI pitch at `BLOCK_RATE_HZ`, or 0 in a rest."""


def create_sung_lead(song: Song, is_accompanied: bool, rng: np.random.Generator) -> Lead:
    notes = _split_syllables(
        move_to_register(song.parts[-1].notes, rng.triangular(43, 57, 76)), rng
    )
    is_hummed = rng.random() < (0.04 if is_accompanied else 0.4)
    if is_accompanied and rng.random() < 0.55:
        notes = _insert_rest(notes, rng)
    notes = _shorten_notes(notes, rng)
    voice = synthesise_voice(notes, SAMPLE_COUNT, rng, is_hummed)
    audio = voice.audio
    if is_accompanied and rng.random() < 0.65:
        audio = _produce_vocal(audio, notes, song, rng)
    return _create_lead(_apply_microphone(apply_equaliser(audio, rng), rng), voice.pitches)


def create_played_lead(song: Song, delay_beats: int, rng: np.random.Generator) -> Lead:
    """With a `delay_beats` above 0 the instrument answers the singer instead of doubling."""
    part = song.parts[-1]
    if rng.random() < 0.6:
        program = int(rng.choice(LEAD_PROGRAMS))
        notes = move_to_register(part.notes, rng.uniform(58, 80))
        part = replace(part, program=program, notes=notes)
    delay_s = delay_beats * 60 / song.bpm
    notes = [
        note._replace(start_s=note.start_s + delay_s, end_s=note.end_s + delay_s)
        for note in part.notes
    ]
    audio = render_part(replace(part, notes=notes), rng.choice(SOUNDFONT_NAMES), SONG_DURATION_S)
    if rng.random() < 0.35:
        audio = add_chorus(audio, rng)
    if rng.random() < 0.55:
        audio = add_reverberation(audio, rng, wet_level_db=rng.uniform(-16, -2))
    return _create_lead(apply_equaliser(audio, rng), label_notes(notes))


def label_notes(notes: list[Note]) -> Curve:
    """Return the pitch curve of an instrument that plays `notes`."""
    pitches = np.zeros(BLOCK_COUNT)
    for note in notes:
        pitches[get_blocks(note.start_s, note.end_s + _RELEASE_S)] = note.pitch
    return pitches


def _create_lead(audio: Audio, pitches: Curve) -> Lead:
    return Lead(normalise_rms(audio) * np.float32(np.sqrt(np.mean(pitches > 0))), pitches)


def move_to_register(notes: list[Note], centre_pitch: float) -> list[Note]:
    """Transpose by the whole octaves that bring the mean pitch nearest to `centre_pitch`."""
    octave_count = round((centre_pitch - np.mean([note.pitch for note in notes])) / 12)
    return [note._replace(pitch=note.pitch + 12 * octave_count) for note in notes]


def _split_syllables(notes: list[Note], rng: np.random.Generator) -> list[Note]:
    """Repeat the pitch of some long notes on several syllables."""
    split_probability = rng.uniform(0, 0.8)
    syllables = []
    for note in notes:
        duration_s = note.end_s - note.start_s
        count = int(duration_s / rng.uniform(0.15, 0.35)) if rng.random() < split_probability else 1
        times_s = np.linspace(note.start_s, note.end_s, max(1, count) + 1)
        syllables += [note._replace(start_s=start, end_s=end) for start, end in pairwise(times_s)]
    return syllables


def _shorten_notes(notes: list[Note], rng: np.random.Generator) -> list[Note]:
    """End some notes halfway, as for a breath."""
    probability = rng.uniform(0, 0.35)
    return [
        note._replace(end_s=(note.start_s + note.end_s) / 2) if rng.random() < probability else note
        for note in notes
    ]


def _insert_rest(notes: list[Note], rng: np.random.Generator) -> list[Note]:
    count = int(len(notes) * rng.uniform(0.1, 0.5))
    start = rng.integers(len(notes) - count + 1)
    return notes[:start] + notes[start + count :]


def _produce_vocal(audio: Audio, notes: list[Note], song: Song, rng: np.random.Generator) -> Audio:
    """Add a doubled take, a harmony, compression, echo and reverberation, each at random."""
    for backing_notes, max_level_db in ((notes, -1), (_harmonise(notes, song, rng), -3)):
        if rng.random() < 0.3:
            gain = convert_decibels(max_level_db - rng.uniform(0, 8))
            audio = audio + gain * synthesise_voice(backing_notes, SAMPLE_COUNT, rng).audio
    if rng.random() < 0.6:
        audio = compress_dynamics(audio, rng)
    if rng.random() < 0.3:
        delay_samples = int(rng.uniform(0.07, 0.45) * SAMPLE_RATE_HZ)
        echo = np.pad(audio, (delay_samples, 0))[:SAMPLE_COUNT]
        audio = audio + convert_decibels(rng.uniform(-18, -8)) * echo
    return add_reverberation(audio, rng, wet_level_db=rng.uniform(-20, -4))


def _apply_microphone(audio: Audio, rng: np.random.Generator) -> Audio:
    """Boost the bass as a close microphone does, or cut it."""
    if rng.random() < 0.35:
        bass = filter_audio(audio, "lowpass", rng.uniform(120, 400), order=1)
        return audio + rng.uniform(1, 7) * bass
    return filter_audio(audio, "highpass", rng.uniform(50, 250))


def _harmonise(notes: list[Note], song: Song, rng: np.random.Generator) -> list[Note]:
    """Move every note by the same number of scale degrees."""
    scale = [pitch for pitch in range(128) if (pitch - song.tonic) % 12 in SCALES[song.mode]]
    degree_count = rng.choice((-5, -3, -2, 2, 2, 4, 7))
    return [
        note._replace(pitch=scale[np.searchsorted(scale, note.pitch) + degree_count])
        for note in notes
    ]
