"""A composed song: the notes to render, which are also its labels."""

from dataclasses import dataclass
from typing import Literal, NamedTuple

type Mode = Literal["major", "minor"]
type Quality = Literal["major", "minor", "diminished"]
type Role = Literal["drums", "percussion", "bass", "chords", "lead"]

SONG_DURATION_S = 20
SCALES: dict[Mode, tuple[int, ...]] = {
    "major": (0, 2, 4, 5, 7, 9, 11),
    "minor": (0, 2, 3, 5, 7, 8, 10),
}

# Zero-based General MIDI programs.
_PROGRAMS_BY_FAMILY = {
    "piano": (*range(6),),
    "guitar": (*range(24, 32),),
    "bass": (*range(32, 40),),
    "strings": (*range(40, 46), 48, 49, 50, 110),
    "voice": (52, 53, 54),
    "winds": (*range(56, 62), *range(64, 80)),
    "synth": (51, 62, 63, *range(80, 104)),
}


class Note(NamedTuple):
    start_s: float
    end_s: float
    pitch: int
    """MIDI note number; a General MIDI percussion key in drum and percussion parts."""
    velocity: int


@dataclass(frozen=True)
class Chord:
    start_s: float
    end_s: float
    root: int
    """Pitch class, where 0 is C."""
    quality: Quality
    pitch_classes: tuple[int, ...]
    """Root, third and fifth, then any extension."""
    bass: int
    """Pitch class of the bass, which differs from `root` in an inversion."""


@dataclass(frozen=True)
class Part:
    role: Role
    program: int
    """Zero-based General MIDI program, or the kit of an unpitched part."""
    notes: list[Note]

    @property
    def is_pitched(self) -> bool:
        return self.role not in ("drums", "percussion")

    @property
    def family(self) -> str:
        """One of the engine's `INSTRUMENTS`, `percussion` or `other`."""
        if not self.is_pitched:
            return self.role
        families = (name for name, items in _PROGRAMS_BY_FAMILY.items() if self.program in items)
        return next(families, "other")


@dataclass(frozen=True)
class Song:
    style_name: str
    tonic: int
    mode: Mode
    bpm: float
    beats_per_bar: int
    beat_times_s: list[float]
    """The first beat is a downbeat. Beats, chords and notes may run past `SONG_DURATION_S`."""
    chords: list[Chord]
    parts: list[Part]
    """The last part is the monophonic lead, which a mix may omit or replace with a voice."""
