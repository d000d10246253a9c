"""Records a version, and reduces it to the engine's spectrum and its labels."""

import itertools
from dataclasses import replace
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from akin_training.audio import HALF_SAMPLE_RATE_HZ, Audio, normalise_rms
from akin_training.effects import apply_equaliser, filter_audio, saturate_audio
from akin_training.graphs import Framing, map_chunks
from akin_training.songs.render import SOUNDFONT_NAMES
from akin_training.songs.song import SONG_DURATION_S, Note, Part, Role
from akin_training.versions import mixing, unpitched
from akin_training.versions.arrangement import Arrangement
from akin_training.versions.mixing import draw_gain
from akin_training.versions.sample_sets import load_instrument, load_oscillator, load_singer
from akin_training.versions.sampler import SAMPLE_COUNT, play_notes
from akin_training.versions.work import Work

_FRAMING = Framing(
    window_size_samples=4096, hop_size_samples=2048, chunk_frame_count=32, margin_frame_count=0
)
_FRAME_TIMES_S = np.arange(0, SAMPLE_COUNT, _FRAMING.hop_size_samples) / HALF_SAMPLE_RATE_HZ
FRAME_COUNT = len(_FRAME_TIMES_S)
NO_TRIAD_CLASS = 24

_SINGER_COUNT = 100
_OSCILLATOR_COUNT = 16
_DISTORTED_PROGRAMS = (29, 30)
_MAX_NOTE_DURATION_S = 2.5
# How often the vocal is rapped or shouted.
_SPEECH_PROBABILITIES = {"hip_hop": 0.7, "metal": 0.25, "funk": 0.15, "dance": 0.1, "reggae": 0.1}
_LEVEL_RANGES_DB: dict[Role, tuple[float, float]] = {
    "bass": (-7, 8),
    "chords": (-10, 1),
    "lead": (-13, -3),
}


class Recording(NamedTuple):
    """Chord and key classes are 12 major triads, 12 minor triads and `NO_TRIAD_CLASS`."""

    levels: NDArray[np.uint8]
    """`[frame, 252]` in steps of 0.5 dB."""
    chords: NDArray[np.uint8]
    key: NDArray[np.uint8]
    note_activity: NDArray[np.uint8]
    """`[frame, pitch class, 3]` from 0 to 255, for the bass, the lead and all parts."""
    beats: NDArray[np.float32]
    """The position of each frame in the work."""
    transposition: NDArray[np.int8]
    """Semitones above the key of the work."""


def record_version(work: Work, arrangement: Arrangement, rng: np.random.Generator) -> Recording:
    transposition = int(rng.integers(-2, 7))
    # The engine corrects the tuning to the nearest third of a semitone.
    shift_semitones = transposition + rng.uniform(-0.18, 0.18)
    is_solo = rng.random() < 0.08
    rest_s = (0, np.inf) if is_solo else _draw_rest(0.1, rng)
    parts = [
        replace(part, notes=_omit_span(part.notes, rest_s)) for part in arrangement.accompaniment
    ]
    is_spoken = not is_solo and rng.random() < _SPEECH_PROBABILITIES.get(work.style.name, 0.02)
    has_melody = is_solo or (not is_spoken and rng.random() < 0.93)
    melody_rest_s = _draw_rest(0.2, rng) if has_melody else (0, np.inf)
    melody = _omit_span(arrangement.melody, melody_rest_s)

    audio = np.zeros(SAMPLE_COUNT, dtype=np.float32)
    for part in parts:
        audio += _play_part(part, shift_semitones, rng) * draw_gain(
            *_LEVEL_RANGES_DB[part.role], rng
        )
    audio = normalise_rms(audio)
    if rng.random() < (0.1 if is_solo else 0.8):
        audio += unpitched.draw_drums(rng) * draw_gain(-12, 11 if is_spoken else 4, rng)
    if is_spoken:
        audio += unpitched.draw_speech(rng) * draw_gain(-4, 9, rng)
    elif rng.random() < (0.4 if is_solo or work.style.name in ("jazz", "chamber") else 0.12):
        part = Part("lead", int(rng.choice([0, *work.style.lead_programs])), melody)
        octave_shift = rng.choice((-12, 0, 0, 0, 12, 12))
        audio += _play_part(part, shift_semitones + octave_shift, rng) * draw_gain(-5, 8, rng)
    else:
        backing_lines = [melody, _omit_span(arrangement.backing_melody, melody_rest_s)]
        lines = [melody, *(line for line in backing_lines if not is_solo and rng.random() < 0.25)]
        audio += _sing_lines(lines, shift_semitones, is_solo, rng) * draw_gain(-9, 6, rng)

    bass = [note for part in parts if part.role == "bass" for note in part.notes]
    all_notes = melody + [note for part in parts for note in part.notes]
    activity = np.stack([_label_notes(notes) for notes in (bass, melody, all_notes)], axis=-1)
    key = _get_triad_class(work.tonic + transposition, work.mode)
    return Recording(
        levels=_compute_levels(audio, rng),
        chords=_label_chords(arrangement, transposition, rest_s),
        key=np.array(key, dtype=np.uint8),
        note_activity=np.roll(activity, transposition, axis=1),
        beats=_get_frame_beats(arrangement),
        transposition=np.array(transposition, dtype=np.int8),
    )


def record_atonal_audio(rng: np.random.Generator) -> Recording:
    """Record drums, speech, noise, a steady tone or two of them."""
    sources = [
        unpitched.draw_drums(rng),
        unpitched.draw_drums(rng),
        unpitched.draw_speech(rng),
        unpitched.draw_speech(rng),
        unpitched.draw_noise(rng),
        unpitched.draw_steady_tone(40 * 2 ** rng.uniform(0, 6), rng),
    ]
    audio = np.zeros(SAMPLE_COUNT, dtype=np.float32)
    for index in rng.integers(len(sources), size=rng.choice((1, 1, 2))):
        audio += sources[index] * draw_gain(-12, 0, rng)
    return Recording(
        levels=_compute_levels(audio, rng),
        chords=np.full(FRAME_COUNT, NO_TRIAD_CLASS, dtype=np.uint8),
        key=np.array(NO_TRIAD_CLASS, dtype=np.uint8),
        note_activity=np.zeros((FRAME_COUNT, 12, 3), dtype=np.uint8),
        beats=np.zeros(FRAME_COUNT, dtype=np.float32),
        transposition=np.array(0, dtype=np.int8),
    )


def _draw_rest(probability: float, rng: np.random.Generator) -> tuple[float, float]:
    start_s = rng.uniform(-2, SONG_DURATION_S)
    return start_s, start_s + rng.uniform(3, 8) * (rng.random() < probability)


def _omit_span(notes: list[Note], span_s: tuple[float, float]) -> list[Note]:
    return [note for note in notes if not span_s[0] <= (note.start_s + note.end_s) / 2 < span_s[1]]


def _play_part(part: Part, shift_semitones: float, rng: np.random.Generator) -> Audio:
    if rng.random() < (0.25 if part.role == "lead" else 0.08):
        sample_set = load_oscillator(int(rng.integers(_OSCILLATOR_COUNT)))
    else:
        sample_set = load_instrument(int(part.program), str(rng.choice(SOUNDFONT_NAMES)))
    notes = [piece for note in part.notes for piece in _split_long_note(note)]
    release_s = rng.uniform(0.03, 0.12 if part.role == "bass" else 0.3)
    audio = play_notes(notes, sample_set, rng.normal(shift_semitones, 0.06), release_s, rng)
    if part.program in _DISTORTED_PROGRAMS and rng.random() < 0.7:
        audio = saturate_audio(audio, drive=rng.uniform(1, 10))
    # At half the sample rate, both filters act an octave below their nominal frequencies.
    if part.role == "bass" and rng.random() < 0.4:
        audio = filter_audio(audio, "lowpass", rng.uniform(160, 600))
    return normalise_rms(apply_equaliser(audio, rng, 12) if rng.random() < 0.5 else audio)


def _split_long_note(note: Note) -> list[Note]:
    """Strike a note again before its sample ends."""
    if note.end_s - note.start_s <= _MAX_NOTE_DURATION_S:
        return [note]
    times_s = [*np.arange(note.start_s, note.end_s, _MAX_NOTE_DURATION_S).tolist(), note.end_s]
    return [note._replace(start_s=start, end_s=end) for start, end in itertools.pairwise(times_s)]


def _sing_lines(
    lines: list[list[Note]], shift_semitones: float, is_solo: bool, rng: np.random.Generator
) -> Audio:
    """Sing the lead and then any backing lines, in the register of a random singer."""
    singer = load_singer(int(rng.integers(_SINGER_COUNT)))
    shift_semitones += 12 * round((singer.notes[:, 2].mean() - shift_semitones - 64) / 12)
    audio, *backing = (play_notes(line, singer, shift_semitones, 0.02, rng) for line in lines)
    for line_audio in backing:
        audio += line_audio * draw_gain(-10, -2, rng)
    return audio if is_solo else mixing.add_reflections(audio, draw_gain(-22, -6, rng), rng)


def _compute_levels(audio: Audio, rng: np.random.Generator) -> NDArray[np.uint8]:
    samples = mixing.master_recording(audio, rng)
    return map_chunks("harmony_spectrum", samples, _FRAMING)["levels"][:, 1:-1]


def _get_triad_class(root: int, quality: str) -> int:
    return root % 12 + 12 * (quality != "major")


def _get_frame_beats(arrangement: Arrangement) -> NDArray[np.float32]:
    beat_times_s = arrangement.timeline.beat_times_s
    beats = np.interp(_FRAME_TIMES_S, beat_times_s, np.arange(len(beat_times_s)))
    return np.asarray(beats, dtype=np.float32)


def _label_chords(
    arrangement: Arrangement, transposition: int, rest_s: tuple[float, float]
) -> NDArray[np.uint8]:
    chords = map(arrangement.progression.get_chord, _get_frame_beats(arrangement).tolist())
    classes = [_get_triad_class(chord.root + transposition, chord.quality) for chord in chords]
    labels = np.array(classes, dtype=np.uint8)
    for span_s in ((0, arrangement.timeline.beat_times_s[0]), rest_s):
        labels[slice(*np.searchsorted(_FRAME_TIMES_S, span_s))] = NO_TRIAD_CLASS
    return labels


def _label_notes(notes: list[Note]) -> NDArray[np.uint8]:
    """Return the share of each frame during which each pitch class sounds."""
    starts_s, ends_s, pitches, _ = np.array(notes).reshape(-1, 4).T
    starts, ends = (
        np.clip((times_s - _FRAME_TIMES_S[:, None]) / _FRAME_TIMES_S[1], -0.5, 0.5)
        for times_s in (starts_s, ends_s)
    )
    shares = (ends - starts) @ np.eye(12)[pitches.astype(int) % 12]
    return np.asarray(255 * np.clip(shares, 0, 1), dtype=np.uint8)
