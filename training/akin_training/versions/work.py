"""A work: the chords and the melody that its versions share."""

import itertools
import math
from dataclasses import dataclass, replace
from random import Random
from typing import NamedTuple

from akin_training.songs.progression import Progression, compose_progression
from akin_training.songs.song import Mode
from akin_training.songs.styles import STYLES, Style
from akin_training.songs.timeline import Timeline, create_timeline

# How often a melody uses each semitone above the tonic.
_DEGREE_WEIGHTS: dict[Mode, tuple[float, ...]] = {
    "major": (1, 0.2, 0.75, 0.3, 0.9, 0.5, 0.2, 0.9, 0.3, 0.65, 0.4, 0.3),
    "minor": (1, 0.2, 0.45, 0.85, 0.2, 0.7, 0.15, 0.9, 0.25, 0.2, 0.65, 0.25),
}
_BLUES_SCALE = (0, 3, 5, 6, 7, 10)
_BLUES_PROBABILITIES = {"blues": 0.9, "slow_blues": 0.7, "funk": 0.6, "metal": 0.4, "rock": 0.2}
_VAMP_PROBABILITIES = {"metal": 0.6, "hip_hop": 0.6, "funk": 0.6, "blues": 0.25, "rock": 0.2}
_VAMP_LENGTHS_BEATS = ((16,), (16,), (14, 2), (12, 2, 2), (6, 1, 1), (4, 2, 2), (6, 2), (2, 1, 1))
_NOTE_LENGTHS_STEPS = (1, 1, 1, 1, 1, 2, 2, 2, 3, 3, 4, 6)


class MelodyNote(NamedTuple):
    beat: float
    length_beats: float
    pitch: int


@dataclass(frozen=True)
class Work:
    style: Style
    timeline: Timeline
    progression: Progression
    mode: Mode
    """Follows the melody, so a blues scale over major chords is minor."""
    phrases: list[list[MelodyNote]]
    riff_seed: int
    """Seeds the parts that a faithful version copies."""


def compose_work(rng: Random) -> Work:
    style = rng.choices(STYLES, [style.weight for style in STYLES])[0]
    timeline = create_timeline(style, False, rng)
    progression = compose_progression(style, timeline, rng)
    if rng.random() < _VAMP_PROBABILITIES.get(style.name, 0.06):
        progression = _reduce_to_vamp(progression, rng)
    is_blues = rng.random() < _BLUES_PROBABILITIES.get(style.name, 0.02)
    return Work(
        style=style,
        timeline=timeline,
        progression=progression,
        mode="minor" if is_blues else progression.mode,
        phrases=_compose_phrases(timeline, progression, is_blues, rng),
        riff_seed=rng.getrandbits(32),
    )


def _reduce_to_vamp(progression: Progression, rng: Random) -> Progression:
    """Stay on the tonic, with short excursions to other chords."""
    tonic_chord = max(progression.chords, key=lambda chord: chord.root == progression.tonic)
    lengths = rng.choice(_VAMP_LENGTHS_BEATS)
    loop = [tonic_chord, *rng.choices(progression.chords, k=len(lengths) - 1)]
    end_beat = progression.boundary_beats[-1]
    beats = itertools.accumulate(itertools.cycle(lengths), initial=0)
    start_beats = list(itertools.takewhile(lambda beat: beat < end_beat, beats))
    chords = [loop[index % len(loop)] for index in range(len(start_beats))]
    return replace(progression, chords=chords, boundary_beats=[*start_beats, end_beat])


def _compose_phrases(
    timeline: Timeline, progression: Progression, is_blues: bool, rng: Random
) -> list[list[MelodyNote]]:
    """Phrases with the same seed share their rhythm and, as far as the chords allow, pitches."""
    step_beats = 0.25 if timeline.bpm < rng.uniform(60, 115) else 0.5
    phrase_beats = rng.choice((1, 2, 2, 2, 4)) * timeline.beats_per_bar
    motif_seeds = [rng.getrandbits(32) for _ in range(rng.randint(2, 6))]
    centre = rng.uniform(58, 70)
    leap_semitones = rng.uniform(1.6, 3.5)
    phrases = []
    for start_beat in range(0, timeline.beat_count, phrase_beats):
        motif_rng = Random(rng.choice(motif_seeds))
        beat = max(0, start_beat + motif_rng.randint(-2, 3) * step_beats)
        end_beat = start_beat + (phrase_beats - 1) * motif_rng.uniform(0.7, 1)
        pitch = round(motif_rng.gauss(centre + 1, 3))
        phrase = []
        while beat < min(end_beat, timeline.beat_count):
            length = motif_rng.choice(_NOTE_LENGTHS_STEPS) * step_beats
            is_stable = length >= 1 or beat + length >= end_beat
            class_weights = _get_pitch_class_weights(progression, beat, is_stable, is_blues)
            candidates = range(round(centre) - 9, round(centre) + 10)
            weights = [
                class_weights[item % 12]
                * math.exp(-max(1, abs(item - pitch)) / leap_semitones - ((item - centre) / 8) ** 2)
                for item in candidates
            ]
            pitch = motif_rng.choices(candidates, weights)[0]
            phrase.append(MelodyNote(beat, length, pitch))
            beat += length
        phrases.append(phrase)
    return phrases


def _get_pitch_class_weights(
    progression: Progression, beat: float, is_stable: bool, is_blues: bool
) -> list[float]:
    tonic = progression.tonic
    blues_scale = tuple((tonic + interval) % 12 for interval in _BLUES_SCALE)
    scale = blues_scale if is_blues else progression.get_scale(beat)
    degree_weights = _DEGREE_WEIGHTS["minor" if is_blues else progression.mode]
    weights = [degree_weights[(item - tonic) % 12] * (item in scale) for item in range(12)]
    for pitch_class in progression.get_chord(beat).pitch_classes:
        weights[pitch_class] = (weights[pitch_class] + 0.05) * (4 if is_stable else 1.7)
    return weights
