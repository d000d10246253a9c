"""Musical styles, read from styles.toml."""

import tomllib
from dataclasses import dataclass
from pathlib import Path


@dataclass(frozen=True)
class Style:
    """Each list holds alternatives, of which a song chooses one. styles.toml explains rhythms."""

    name: str
    weight: float
    """Relative frequency in the corpus."""
    bpm_range: tuple[float, float]
    kick: list[str]
    snare: list[str]
    cymbal: list[str]
    bass: list[str]
    bass_programs: list[int]
    layers: list[tuple[str, list[int], list[str]]]
    """Chord parts as (texture, programs, rhythms)."""
    lead_programs: list[int]
    beats_per_bar: int = 4
    swing_period_beats: float = 0.5
    swing_probability: float = 0
    minor_probability: float = 0.4
    seventh_probability: float = 0.15
    drum_probability: float = 0.93
    ride_probability: float = 0.15
    side_stick_probability: float = 0.05
    sequenced_probability: float = 0
    """Probability of machine timing and an electronic kit."""


STYLES = [
    Style(name=name, **fields)
    for name, fields in tomllib.loads(Path(__file__).with_suffix(".toml").read_text()).items()
]
