"""A work: the chords, the riff and the melody that its versions share."""

import math
from dataclasses import dataclass, replace
from random import Random
from typing import NamedTuple

from akin_training.songs.progression import Progression
from akin_training.songs.song import Chord, Mode
from akin_training.songs.styles import STYLES, Style
from akin_training.songs.timeline import Timeline, create_timeline
from akin_training.versions.idioms import choose_idiom, compose_excerpt
from akin_training.versions.riffs import Riff, compose_riff

_NOTE_LENGTHS_STEPS = (1, 1, 1, 1, 1, 2, 2, 2, 3, 3, 4, 6)


class MelodyNote(NamedTuple):
    beat: float
    length_beats: float
    pitch: int


@dataclass(frozen=True)
class Work:
    style: Style
    timeline: Timeline
    tonic: int
    mode: Mode
    progression: Progression
    """Its own tonic and mode give only the key signature."""
    riff: Riff | None
    phrases: list[list[MelodyNote]]
    part_seed: int
    """Seeds the parts that a faithful version copies."""


def compose_work(rng: Random) -> Work:
    style = rng.choices(STYLES, [style.weight for style in STYLES])[0]
    timeline = create_timeline(style, False, rng)
    idiom = choose_idiom(style, rng)
    tonic = rng.randrange(12)
    has_riff = rng.random() < idiom.riff_probability
    work = Work(
        style=style,
        timeline=timeline,
        tonic=tonic,
        mode=idiom.mode,
        progression=compose_excerpt(idiom, tonic, style, timeline, rng),
        riff=compose_riff(idiom.riff_intervals, timeline, rng) if has_riff else None,
        phrases=[],
        part_seed=rng.getrandbits(32),
    )
    key_weights = [
        idiom.degree_weights[(pitch_class - tonic) % 12] * rng.lognormvariate(0, 0.3)
        for pitch_class in range(12)
    ]
    return replace(work, phrases=_compose_phrases(work, key_weights, rng))


def _compose_phrases(work: Work, key_weights: list[float], rng: Random) -> list[list[MelodyNote]]:
    """Phrases with the same seed share their rhythm and, as far as the chords allow, pitches."""
    timeline = work.timeline
    step_beats = 0.25 if timeline.bpm < rng.uniform(60, 115) else 0.5
    phrase_beats = rng.choice((1, 2, 2, 2, 4)) * timeline.beats_per_bar
    motif_seeds = [rng.getrandbits(32) for _ in range(rng.randint(2, 6))]
    centre = rng.uniform(58, 70)
    candidates = range(round(centre) - 9, round(centre) + 10)
    leap_semitones = rng.uniform(1.6, 3.5)
    # Many popular melodies follow the key more than the chords.
    chord_tone_factor = rng.uniform(1.05, 2)
    phrases = []
    for start_beat in range(0, timeline.beat_count, phrase_beats):
        motif_rng = Random(rng.choice(motif_seeds))
        beat = max(0, start_beat + motif_rng.randint(-2, 3) * step_beats)
        end_beat = start_beat + (phrase_beats - 1) * motif_rng.uniform(0.7, 1)
        pitch = round(motif_rng.gauss(centre + 1, 3))
        phrase = []
        while beat < min(end_beat, timeline.beat_count):
            length = motif_rng.choice(_NOTE_LENGTHS_STEPS) * step_beats
            is_last = beat + length >= end_beat
            class_weights = _fit_weights_to_chord(
                key_weights,
                work.progression.get_chord(beat),
                chord_tone_factor ** (2.5 if is_last or length >= 1 else 1),
            )
            if is_last:
                class_weights[work.tonic] *= 3
            weights = [
                class_weights[item % 12]
                * math.exp(-max(2, abs(item - pitch)) / leap_semitones - ((item - centre) / 8) ** 2)
                for item in candidates
            ]
            pitch = motif_rng.choices(candidates, weights)[0]
            phrase.append(MelodyNote(beat, length, pitch))
            beat += length
        phrases.append(phrase)
    return phrases


def _fit_weights_to_chord(
    key_weights: list[float], chord: Chord, chord_tone_factor: float
) -> list[float]:
    """Favour the chord tones. One from outside the key replaces its rarer neighbour."""
    weights = key_weights.copy()
    for tone in chord.pitch_classes:
        if key_weights[tone] == 0:
            neighbour = min((tone - 1) % 12, (tone + 1) % 12, key=lambda item: key_weights[item])
            weights[tone], weights[neighbour] = key_weights[neighbour], 0
        weights[tone] *= chord_tone_factor
    return weights
