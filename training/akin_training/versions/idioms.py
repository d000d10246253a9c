"""Tonal idioms, read from idioms.toml, and chord progressions in them."""

import itertools
import math
import tomllib
from dataclasses import dataclass, field, replace
from pathlib import Path
from random import Random

from akin_training.songs.progression import Progression, parse_numeral
from akin_training.songs.song import SCALES, Chord, Mode
from akin_training.songs.styles import Style
from akin_training.songs.timeline import Timeline

_MIN_SECTION_BAR_COUNT = 8
_RECOMBINATION_PROBABILITY = 0.3
# Keeps the models from relying on the key alone.
_CHROMATIC_CHORD_PROBABILITY = 0.02


@dataclass(frozen=True)
class Idiom:
    mode: Mode
    """Follows the melody, so a blues scale over major chords is minor."""
    signature_interval: int
    """Semitones from the tonic to the major key that has the accompaniment's scale."""
    degree_weights: list[float]
    """How often a melody uses each semitone above the tonic."""
    progressions: list[str]
    style_weights: dict[str, float]
    """Relative frequency among the idioms of each style."""
    riff_intervals: list[int] = field(default_factory=list)
    """Semitones above the root. A repeated interval is more likely."""
    riff_probability: float = 0


_IDIOMS = [
    Idiom(**fields)
    for fields in tomllib.loads(Path(__file__).with_suffix(".toml").read_text()).values()
]


def choose_idiom(style: Style, rng: Random) -> Idiom:
    return rng.choices(_IDIOMS, [idiom.style_weights.get(style.name, 0) for idiom in _IDIOMS])[0]


def compose_excerpt(
    idiom: Idiom, tonic: int, style: Style, timeline: Timeline, rng: Random
) -> Progression:
    """Return the chords from a random bar of a song that alternates between two sections."""
    bars = [bar for _ in range(2) for bar in _compose_section(idiom, tonic, style, rng)]
    bar_beats = _draw_bar_length(timeline, rng)
    chords: list[Chord] = []
    boundary_beats = [0]
    for bar in itertools.islice(itertools.cycle(bars), rng.randrange(len(bars)), None):
        for index, chord in enumerate(bar):
            # The first of two chords gets the odd beat.
            length_beats = (bar_beats + len(bar) - 1 - index) // len(bar)
            boundary_beats.append(min(boundary_beats[-1] + length_beats, timeline.beat_count))
            start_s, end_s = map(timeline.get_time, boundary_beats[-2:])
            chords.append(replace(chord, start_s=start_s, end_s=end_s))
        if boundary_beats[-1] == timeline.beat_count:
            break
    chord_count = boundary_beats.index(timeline.beat_count)
    return Progression(
        (tonic + idiom.signature_interval) % 12,
        "major",
        chords[:chord_count],
        boundary_beats[: chord_count + 1],
    )


def _draw_bar_length(timeline: Timeline, rng: Random) -> int:
    """Return the beats per written bar, which are more often halved when the tempo is slow."""
    bar = timeline.beats_per_bar
    speed = timeline.bpm / 110
    half_bar = bar if bar % 2 else bar // 2
    return rng.choices((half_bar, bar, 2 * bar), (0.3 / speed**3, 1, 0.1 * speed**3))[0]


def _compose_section(idiom: Idiom, tonic: int, style: Style, rng: Random) -> list[list[Chord]]:
    """Return the chords of each bar."""
    is_recombined = rng.random() < _RECOMBINATION_PROBABILITY
    bars = _recombine_bars(idiom, rng) if is_recombined else rng.choice(idiom.progressions).split()
    loop = [
        [_create_chord(numeral, idiom, tonic, style, rng) for numeral in bar.split(",")]
        for bar in bars
    ]
    return loop * math.ceil(_MIN_SECTION_BAR_COUNT / len(loop))


def _recombine_bars(idiom: Idiom, rng: Random) -> list[str]:
    """Draw from the Markov chain of the bars of the idiom's progressions."""
    loops = [progression.split() for progression in idiom.progressions]
    transitions = [pair for loop in loops for pair in itertools.pairwise([*loop, loop[0]])]
    bars = [rng.choice(loops)[0]]
    for _ in range(rng.choice((3, 7, 7))):
        bars.append(rng.choice([after for before, after in transitions if before == bars[-1]]))
    return bars


def _create_chord(numeral: str, idiom: Idiom, tonic: int, style: Style, rng: Random) -> Chord:
    """Return a chord with a random extension and inversion, and no times."""
    root, quality = parse_numeral(numeral)
    if rng.random() < _CHROMATIC_CHORD_PROBABILITY:
        root = rng.randrange(12)
    intervals = [0, 4 if quality == "major" else 3, 6 if quality == "diminished" else 7]
    if rng.random() < style.seventh_probability + 0.15 * (numeral in ("V", "ii", "iv", "v")):
        is_diatonic = (root + 11 - idiom.signature_interval) % 12 in SCALES["major"]
        intervals.append(11 if is_diatonic and quality == "major" else 10)
    if rng.random() < 0.15:
        extension = rng.choice((2, 2, 5, 9))
        if (root + extension - idiom.signature_interval) % 12 in SCALES["major"]:
            intervals.append(extension)
    tones = tuple((tonic + root + interval) % 12 for interval in intervals)
    bass = rng.choices((*tones[:3], tonic), (0.87, 0.07, 0.03, 0.03))[0]
    return Chord(0, 0, tones[0], quality, tones, bass)
