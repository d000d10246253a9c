"""Converts positions in beats to seconds, with tempo drift, swing and human timing."""

import itertools
import math
from dataclasses import dataclass
from random import Random
from typing import NamedTuple

from akin_training.songs.song import SONG_DURATION_S, Note
from akin_training.songs.styles import Style

_HIT_PROBABILITIES = {"x": 1.0, "o": 0.5, "-": 0.15, ".": 0.0}
_BAR_VARIATION_PROBABILITY = 0.25


class Hit(NamedTuple):
    beat: float
    length_beats: float
    """Distance to the next hit."""


@dataclass(frozen=True)
class Timeline:
    bpm: float
    beats_per_bar: int
    beat_times_s: list[float]
    """Includes the end of the last bar."""
    swing_period_beats: float
    swing_ratio: float
    """Share of a swing period that its first half takes: 0.5 is straight."""
    jitter_s: float

    @property
    def beat_count(self) -> int:
        return len(self.beat_times_s) - 1

    def get_time(self, beat: float) -> float:
        period_index, phase = divmod(beat / self.swing_period_beats, 1)
        delay = (2 * self.swing_ratio - 1) * min(phase, 1 - phase)
        swung_beat = (period_index + phase + delay) * self.swing_period_beats
        index = min(int(swung_beat), self.beat_count - 1)
        start_s, end_s = self.beat_times_s[index : index + 2]
        return start_s + (swung_beat - index) * (end_s - start_s)

    def create_note(self, hit: Hit, pitch: int, velocity: float, rng: Random) -> Note:
        start_s = max(0, self.get_time(hit.beat) + rng.gauss(0, self.jitter_s))
        end_s = max(start_s + 0.04, self.get_time(hit.beat + hit.length_beats))
        return Note(start_s, end_s, pitch, min(127, max(15, round(rng.gauss(velocity, 5)))))

    def repeat_rhythm(self, rhythm: str, rng: Random) -> list[Hit]:
        """Draw a loop of one or two bars from `rhythm` and repeat it with variations."""

        def draw_bar() -> list[float]:
            return [
                step * self.beats_per_bar / len(rhythm)
                for step, symbol in enumerate(rhythm)
                if rng.random() < _HIT_PROBABILITIES[symbol]
            ]

        loop = itertools.cycle([draw_bar() for _ in range(rng.randint(1, 2))])
        beats: list[float] = []
        for downbeat, bar in zip(range(0, self.beat_count, self.beats_per_bar), loop, strict=False):
            offsets = draw_bar() if rng.random() < _BAR_VARIATION_PROBABILITY else bar
            beats += [downbeat + offset for offset in offsets]
        spans = itertools.pairwise([*beats, self.beat_count])
        return [Hit(start, end - start) for start, end in spans]


def create_timeline(style: Style, is_sequenced: bool, rng: Random) -> Timeline:
    bpm = math.exp(rng.triangular(*map(math.log, style.bpm_range)))
    drift = 0 if is_sequenced else rng.uniform(0.002, 0.012)
    beat_times_s = [rng.uniform(0.02, 0.4)]
    deviation = 0.0
    while beat_times_s[-1] < SONG_DURATION_S:
        for _ in range(style.beats_per_bar):
            deviation = 0.9 * deviation + rng.gauss(0, drift)
            beat_times_s.append(beat_times_s[-1] + 60 / bpm * (1 + deviation))
    return Timeline(
        bpm=bpm,
        beats_per_bar=style.beats_per_bar,
        beat_times_s=beat_times_s,
        swing_period_beats=style.swing_period_beats,
        swing_ratio=rng.uniform(0.57, 0.7) if rng.random() < style.swing_probability else 0.5,
        jitter_s=0.001 if is_sequenced else rng.uniform(0.003, 0.011),
    )
