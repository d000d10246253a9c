"""The sampler's instruments, voices and drum tracks, each rendered on first use and cached."""

import itertools
from collections.abc import Callable
from functools import cache
from random import Random

import numpy as np

from akin_training.audio import SAMPLE_RATE_HZ, Audio, normalise_rms, prepare_samples
from akin_training.effects import filter_audio
from akin_training.mixes.drum_sampler import play_drums
from akin_training.mixes.recorded_voice import sing_notes, speak_notes
from akin_training.paths import CACHE_DIRECTORY
from akin_training.songs.drum_parts import compose_drums, compose_percussion
from akin_training.songs.render import SOUNDFONT_NAMES, render_part
from akin_training.songs.song import SONG_DURATION_S, Note, Part
from akin_training.songs.styles import STYLES
from akin_training.songs.timeline import create_timeline
from akin_training.versions.sampler import SampleSet
from akin_training.versions.speech import synthesise_speech
from akin_training.voice.synthesise import synthesise_voice

_DIRECTORY = CACHE_DIRECTORY / "sample_sets"
_NOTE_DURATION_S = 3
_INSTRUMENT_NOTES = [
    Note(index * _NOTE_DURATION_S, (index + 1) * _NOTE_DURATION_S, pitch, 90)
    for index, pitch in enumerate(range(30, 94, 4))
]
_SYLLABLE_COUNT = 140
_LOOP_SAMPLE_COUNT = SONG_DURATION_S * SAMPLE_RATE_HZ


@cache
def load_instrument(program: int, soundfont_name: str) -> SampleSet:
    def render_note(pitch: int) -> Audio:
        part = Part("chords", program, [Note(0, _NOTE_DURATION_S, pitch, 90)])
        return render_part(part, soundfont_name, _NOTE_DURATION_S)

    return _load_or_render(f"{soundfont_name}_{program}", lambda: _render_instrument(render_note))


@cache
def load_oscillator(seed: int) -> SampleSet:
    """A synthetic tone of one to twelve harmonics."""
    rng = np.random.default_rng(seed)
    harmonics = np.arange(1, rng.choice((2, 3, 4, 5, 6, 9, 13)))
    amplitudes = rng.uniform(0.5, 1, len(harmonics)) / harmonics ** rng.uniform(0.5, 1.8)
    times_s = np.arange(_NOTE_DURATION_S * SAMPLE_RATE_HZ) / SAMPLE_RATE_HZ
    envelope = np.exp(-rng.choice((0, 0, 0.5, 2)) * times_s)

    def render_note(pitch: int) -> Audio:
        frequencies_hz = harmonics * 440 * 2 ** ((pitch - 69) / 12)
        partials = np.sin(2 * np.pi * np.outer(frequencies_hz, times_s))
        is_below_nyquist = frequencies_hz < SAMPLE_RATE_HZ / 2
        return np.asarray(envelope * (amplitudes * is_below_nyquist @ partials), dtype=np.float32)

    return _load_or_render(f"oscillator_{seed}", lambda: _render_instrument(render_note))


@cache
def load_singer(seed: int) -> SampleSet:
    """One legato line, so that every note has its glides."""

    def render_singer() -> tuple[Audio, list[Note]]:
        rng = np.random.default_rng(seed)
        notes, sample_count = _draw_syllables(2.2, rng)
        if rng.random() < 0.35:
            return sing_notes(notes, sample_count, rng), notes
        return synthesise_voice(notes, sample_count, rng, rng.random() < 0.15).audio, notes

    return _load_or_render(f"singer_{seed}", render_singer)


@cache
def load_speaker(seed: int) -> SampleSet:
    def render_speaker() -> tuple[Audio, list[Note]]:
        rng = np.random.default_rng(seed)
        notes, sample_count = _draw_syllables(0.35, rng)
        return speak_notes(notes, sample_count, rng), notes

    return _load_or_render(f"speaker_{seed}", render_speaker)


@cache
def load_utterance(seed: int) -> SampleSet:
    return _load_or_render(
        f"utterance_{seed}", lambda: (synthesise_speech(Random(seed))[:_LOOP_SAMPLE_COUNT], [])
    )


@cache
def load_drum_track(seed: int) -> SampleSet:
    def render_drum_track() -> tuple[Audio, list[Note]]:
        rng = Random(seed)
        style = rng.choices(STYLES, [style.weight * style.drum_probability for style in STYLES])[0]
        timeline = create_timeline(style, False, rng)
        notes = sorted(compose_drums(style, timeline, False, rng).notes)
        audio = play_drums(notes, _LOOP_SAMPLE_COUNT, np.random.default_rng(seed))
        if rng.random() < 0.3:
            percussion = render_part(
                compose_percussion(timeline, rng), rng.choice(SOUNDFONT_NAMES), SONG_DURATION_S
            )
            audio += normalise_rms(percussion) * np.float32(rng.uniform(0.1, 0.6))
        return audio, []

    return _load_or_render(f"drums_{seed}", render_drum_track)


def _render_instrument(render_note: Callable[[int], Audio]) -> tuple[Audio, list[Note]]:
    sounds = [normalise_rms(render_note(note.pitch)) for note in _INSTRUMENT_NOTES]
    return np.concatenate(sounds), _INSTRUMENT_NOTES


def _draw_syllables(max_duration_s: float, rng: np.random.Generator) -> tuple[list[Note], int]:
    """Return consecutive notes within one register, and a sample count that holds them."""
    durations_s = 0.12 * (max_duration_s / 0.12) ** rng.random(_SYLLABLE_COUNT) ** 1.4
    contour = rng.uniform(50, 72) + 6 * np.sin(0.4 * np.arange(_SYLLABLE_COUNT))
    spans_s = itertools.pairwise(np.cumsum([0.1, *durations_s]))
    notes = [
        Note(start_s, end_s, round(rng.normal(pitch, 1.2)), 95)
        for (start_s, end_s), pitch in zip(spans_s, contour, strict=True)
    ]
    return notes, round((notes[-1].end_s + 0.2) * SAMPLE_RATE_HZ)


def _load_or_render(name: str, render_audio: Callable[[], tuple[Audio, list[Note]]]) -> SampleSet:
    path = _DIRECTORY / f"{name}.npz"
    if not path.exists():
        _DIRECTORY.mkdir(parents=True, exist_ok=True)
        audio, notes = render_audio()
        # Interpolation reads one sample past the last note.
        filtered = filter_audio(np.pad(audio, (0, 2)), "lowpass", 4800, order=8)
        np.savez(path, samples=prepare_samples(filtered), notes=np.array(notes, dtype=float))
    with np.load(path) as arrays:
        return SampleSet(**arrays)
