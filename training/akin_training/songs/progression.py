"""Functional chord progressions."""

import bisect
import itertools
from dataclasses import dataclass
from random import Random

from akin_training.songs.song import SCALES, Chord, Mode, Quality
from akin_training.songs.styles import Style
from akin_training.songs.timeline import Timeline

# Roman numerals and their successors. A repeated successor is more likely.
_SUCCESSORS: dict[Mode, dict[str, str]] = {
    "major": {
        "I": "IV IV IV IV V V V vi vi ii ii iii bVII II III bIII",
        "ii": "V V V V IV I iii vii°",
        "II": "V V IV",
        "bIII": "IV bVII",
        "iii": "vi vi IV IV ii VI",
        "III": "vi vi IV",
        "IV": "I I I I V V V V ii vi iv iii",
        "iv": "I I bVII",
        "V": "I I I I I vi vi IV IV ii",
        "vi": "IV IV IV ii ii V V iii II",
        "VI": "ii II",
        "bVII": "IV IV I",
        "vii°": "I",
    },
    "minor": {
        "i": "iv iv iv bVI bVI bVI bVII bVII bIII bIII v V IV ii° bII",
        "bII": "i V",
        "ii°": "V",
        "bIII": "bVII bVII iv bVI IV",
        "iv": "i i i V V v bVII bVI",
        "IV": "i i bVI bVII",
        "v": "i i iv bVI",
        "V": "i i i bVI",
        "bVI": "bVII bVII bIII V iv i",
        "bVII": "i i i bIII bVI IV",
    },
}
_BLUES_NUMERALS: dict[Mode, str] = {
    "major": "I IV I I IV IV I I V IV I V",
    "minor": "i i i i iv iv i i bVI V i V",
}
_DEGREES = ("I", "II", "III", "IV", "V", "VI", "VII")
_TRIADS: dict[Quality, tuple[int, ...]] = {
    "major": (0, 4, 7),
    "minor": (0, 3, 7),
    "diminished": (0, 3, 6),
}


@dataclass(frozen=True)
class Progression:
    tonic: int
    mode: Mode
    chords: list[Chord]
    boundary_beats: list[int]
    """The start of each chord, then the end of the last."""

    def get_chord(self, beat: float) -> Chord:
        return self.chords[bisect.bisect(self.boundary_beats, beat) - 1]

    def get_beats_until_change(self, beat: float) -> float:
        return self.boundary_beats[bisect.bisect(self.boundary_beats, beat)] - beat

    def get_scale(self, beat: float) -> tuple[int, ...]:
        """Return the key's pitch classes; a chromatic chord tone replaces its neighbours."""
        diatonic = {(self.tonic + interval) % 12 for interval in SCALES[self.mode]}
        chord_tones = set(self.get_chord(beat).pitch_classes)
        clashes = {(tone + step) % 12 for tone in chord_tones - diatonic for step in (-1, 1)}
        return tuple(sorted((diatonic - clashes) | chord_tones))


def compose_progression(style: Style, timeline: Timeline, rng: Random) -> Progression:
    tonic = rng.randrange(12)
    mode: Mode = "minor" if rng.random() < style.minor_probability else "major"
    is_blues = style.name.endswith("blues") and rng.random() < 0.7
    numerals = _BLUES_NUMERALS[mode].split() if is_blues else _draw_numerals(mode, rng)
    bar = timeline.beats_per_bar
    half_bar = bar if bar % 2 else bar // 2
    harmonic_rhythms = [[bar], [bar], [bar], [2 * bar], [half_bar], [bar, half_bar, half_bar]]
    lengths = itertools.cycle([bar] if is_blues else rng.choice(harmonic_rhythms))
    first_index = 0 if rng.random() < 0.6 else rng.randrange(len(numerals))

    chords: list[Chord] = []
    boundary_beats = [0]
    while boundary_beats[-1] < timeline.beat_count:
        numeral = numerals[(first_index + len(chords)) % len(numerals)]
        root_interval, quality = parse_numeral(numeral)
        intervals = _TRIADS[quality]
        if rng.random() < style.seventh_probability + 0.2 * (numeral == "V"):
            is_diatonic = (root_interval + 11) % 12 in SCALES[mode]
            intervals += (11 if is_diatonic and quality == "major" and not is_blues else 10,)
        elif rng.random() < 0.1:
            intervals += (rng.choice((2, 2, 5, 9)),)
        tones = tuple((tonic + root_interval + interval) % 12 for interval in intervals)
        bass = rng.choices(tones[:3], (0.87, 0.09, 0.04))[0]
        boundary_beats.append(min(boundary_beats[-1] + next(lengths), timeline.beat_count))
        start_s, end_s = map(timeline.get_time, boundary_beats[-2:])
        chords.append(Chord(start_s, end_s, tones[0], quality, tones, bass))
    return Progression(tonic, mode, chords, boundary_beats)


def _draw_numerals(mode: Mode, rng: Random) -> list[str]:
    numerals = ["I" if mode == "major" else "i"]
    for _ in range(rng.choice((1, 3, 3, 3, 7, 7, 15))):
        numerals.append(rng.choice(_SUCCESSORS[mode][numerals[-1]].split()))
    return numerals


def parse_numeral(numeral: str) -> tuple[int, Quality]:
    """Return the root in semitones above the tonic, and the quality."""
    degree = numeral.strip("b°")
    interval = SCALES["major"][_DEGREES.index(degree.upper())] - numeral.startswith("b")
    if numeral.endswith("°"):
        return interval, "diminished"
    return interval, "major" if degree.isupper() else "minor"
