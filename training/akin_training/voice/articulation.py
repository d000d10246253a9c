"""Random syllables: vowels, consonants and loudness."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from akin_training.audio import convert_decibels
from akin_training.songs.song import Note
from akin_training.voice.curves import Curve, draw_fluctuation, get_blocks, smooth_curve

# The first three formants of an adult male voice, in Hz.
_VOWEL_FORMANTS = np.array(
    [
        (280, 2250, 2950),
        (390, 1990, 2550),
        (450, 1950, 2600),
        (540, 1800, 2480),
        (660, 1700, 2410),
        (760, 1300, 2500),
        (720, 1100, 2450),
        (570, 850, 2450),
        (450, 800, 2550),
        (440, 1050, 2250),
        (310, 850, 2250),
        (620, 1200, 2400),
        (500, 1450, 2450),
        (480, 1350, 1750),
    ],
    dtype=np.float64,
)
_SONORANT_FORMANTS = np.array(
    [(250, 1100, 2200), (260, 1500, 2500), (260, 2050, 2750), (340, 1100, 2700), (300, 650, 2200)],
    dtype=np.float64,
)
_NASAL_BANDWIDTH_FACTOR = 4.0
_MELISMA_PROBABILITY = 0.25


@dataclass(frozen=True)
class Articulation:
    voicing: Curve
    """1 while the vocal folds vibrate, otherwise 0."""
    gains: Curve
    formants_hz: Curve
    """Shape `[block, 3]`."""
    bandwidth_factors: Curve
    """Widens the formants above the first."""
    frication_gains: Curve


def draw_articulation(
    notes: Sequence[Note], block_count: int, is_hummed: bool, rng: np.random.Generator
) -> Articulation:
    targets = Articulation(
        voicing=np.zeros(block_count),
        gains=np.full(block_count, 0.3),
        formants_hz=np.tile(rng.choice(_SONORANT_FORMANTS), (block_count, 1)),
        bandwidth_factors=np.full(block_count, _NASAL_BANDWIDTH_FACTOR if is_hummed else 1.0),
        frication_gains=np.zeros(block_count),
    )
    previous_end_s = -1.0
    for note in notes:
        blocks = get_blocks(note.start_s, note.end_s)
        targets.voicing[blocks] = 1
        levels_db = np.linspace(rng.normal(0, 2.5), rng.normal(-2, 4), len(targets.gains[blocks]))
        targets.gains[blocks] = 10 ** (levels_db / 20)
        if note.start_s > previous_end_s or rng.random() > _MELISMA_PROBABILITY:
            if is_hummed:
                targets.gains[get_blocks(note.start_s - 0.05, note.start_s)] *= rng.random()
            else:
                _add_vowel(targets, note, rng)
                _add_consonant(targets, note.start_s + 0.01, rng)
        if rng.random() < 0.4:
            release = targets.gains[blocks][-rng.integers(10, 60) :]
            release *= np.geomspace(1, rng.uniform(0.15, 0.6), len(release))
        previous_end_s = note.end_s

    dynamics = 0.3 * draw_fluctuation(block_count, 0.4, rng)
    shimmer = rng.uniform(0.02, 0.12) * draw_fluctuation(block_count, 40, rng)
    return Articulation(
        voicing=smooth_curve(targets.voicing, rng.uniform(0.005, 0.014)),
        gains=smooth_curve(targets.gains, rng.uniform(0.01, 0.03)) * np.exp(dynamics + shimmer),
        formants_hz=smooth_curve(targets.formants_hz, rng.uniform(0.015, 0.04)),
        bandwidth_factors=smooth_curve(targets.bandwidth_factors, 0.015),
        frication_gains=smooth_curve(targets.frication_gains, 0.008),
    )


def _add_vowel(targets: Articulation, note: Note, rng: np.random.Generator) -> None:
    """Hold a vowel until the next syllable. It may become a diphthong or end in a consonant."""
    blocks = get_blocks(note.start_s, note.end_s)
    first, second = rng.choice(_VOWEL_FORMANTS, 2) * rng.normal(1, 0.05, (2, 3))
    last = first + (second - first) * rng.random() ** 2
    targets.formants_hz[blocks.start :] = last
    targets.formants_hz[blocks] = np.linspace(first, last, len(targets.formants_hz[blocks]))
    if note.end_s - note.start_s > 0.3 and rng.random() < 0.3:
        _add_consonant(targets, note.end_s, rng)


def _add_consonant(targets: Articulation, end_s: float, rng: np.random.Generator) -> None:
    blocks = get_blocks(end_s - rng.uniform(0.03, 0.13), end_s)
    if rng.random() < 0.45:
        targets.voicing[blocks] = 0
        targets.gains[blocks] *= 0.4
        targets.frication_gains[blocks] = convert_decibels(rng.uniform(-28, -6))
    else:
        targets.gains[blocks] *= convert_decibels(rng.uniform(-15, -2))
        targets.formants_hz[blocks] = rng.choice(_SONORANT_FORMANTS)
        targets.bandwidth_factors[blocks] = rng.uniform(1, _NASAL_BANDWIDTH_FACTOR)
