"""Plays a drum part on a random kit, assembled from Hydrogen's recordings and the soundfonts."""

import re
from collections import defaultdict
from functools import cache
from pathlib import Path
from typing import NamedTuple
from xml.etree import ElementTree

import numpy as np

from akin_training.audio import SAMPLE_RATE_HZ, Audio, compute_rms, convert_decibels, normalise_rms
from akin_training.effects import apply_equaliser, change_speed
from akin_training.mixes.recordings import add_sound, load_recording
from akin_training.songs import drum_parts
from akin_training.songs.render import SOUNDFONT_NAMES, render_part
from akin_training.songs.song import Note, Part


class _Piece(NamedTuple):
    name_pattern: str
    """Matches Hydrogen's instrument names. The first matching piece applies."""
    keys: tuple[int, ...]
    level_range_db: tuple[float, float]


_PIECES = (
    _Piece("kick|bass ?drum", drum_parts.KICKS, (-7, 4)),
    _Piece("snare(?! roll)", drum_parts.SNARES, (-8, 2)),
    _Piece("side stick|rim click", (drum_parts.SIDE_STICK,), (-13, -4)),
    _Piece("pedal hh|hat pedal|hat . pd", (drum_parts.PEDAL_HI_HAT,), (-25, -11)),
    _Piece("closed|hat . cl", (drum_parts.CLOSED_HI_HAT,), (-25, -8)),
    _Piece("open|hat .*op", (drum_parts.OPEN_HI_HAT,), (-22, -8)),
    _Piece("tom", drum_parts.TOMS, (-8, 1)),
    _Piece("ride", drum_parts.RIDES, (-25, -10)),
    _Piece("crash|china|splash", drum_parts.CRASHES, (-18, -6)),
)
_HI_HAT_KEYS = (drum_parts.CLOSED_HI_HAT, drum_parts.PEDAL_HI_HAT, drum_parts.OPEN_HI_HAT)
_KIT_DIRECTORY = Path("/usr/share/hydrogen/data/drumkits")
_SOUNDFONT_KITS = (0, 8, 16, 25, 32, 40)
_ATTACK_SIZE_SAMPLES = 1024

type _Layers = list[Audio]
"""Recordings of one drum from soft to loud."""


def play_drums(notes: list[Note], sample_count: int, rng: np.random.Generator) -> Audio:
    """Return dry audio with an RMS of 1. `notes` must be in order."""
    kit = {
        key: _draw_layers(piece, rng)
        for piece in _PIECES
        for key in sorted({note.pitch for note in notes}.intersection(piece.keys))
    }
    hi_hat, others = np.zeros((2, sample_count), dtype=np.float32)
    velocity_exponent = rng.uniform(1, 2.4)
    for note in notes:
        layers = kit[note.pitch]
        loudness = note.velocity / 128
        sound = layers[int(loudness * rng.uniform(0.8, 1) * len(layers))]
        if note.pitch in _HI_HAT_KEYS:
            # A hi-hat stroke silences the previous one.
            hi_hat[round(note.start_s * SAMPLE_RATE_HZ) :][: 3 * SAMPLE_RATE_HZ] = 0
        target = hi_hat if note.pitch in _HI_HAT_KEYS else others
        add_sound(target, sound * np.float32(loudness**velocity_exponent), note.start_s)
    return normalise_rms(hi_hat + others)


def _draw_layers(piece: _Piece, rng: np.random.Generator) -> _Layers:
    """Choose a drum, then tune, damp and equalise it."""
    drums = _load_drums()[piece]
    speed_ratio = rng.lognormal(0, 0.1)
    damping_per_s = rng.choice((0, 0, 3, 10))
    gain = convert_decibels(rng.uniform(*piece.level_range_db))
    equaliser_seed = rng.integers(2**32)
    layers = []
    for recording in drums[rng.integers(len(drums))]:
        tuned = change_speed(recording, speed_ratio)
        sound = apply_equaliser(tuned, np.random.default_rng(equaliser_seed))
        sound *= np.exp(np.arange(len(sound)) * -damping_per_s / SAMPLE_RATE_HZ)
        layers.append(sound * np.float32(gain / compute_rms(sound[:_ATTACK_SIZE_SAMPLES])))
    return layers


@cache
def _load_drums() -> dict[_Piece, list[_Layers]]:
    drums = defaultdict(list)
    for kit_path in sorted(_KIT_DIRECTORY.iterdir()):
        for instrument in ElementTree.parse(kit_path / "drumkit.xml").findall(".//{*}instrument"):
            name = instrument.findtext("{*}name", "").lower()
            piece = next((item for item in _PIECES if re.search(item.name_pattern, name)), None)
            file_names = [item.text for item in instrument.findall(".//{*}filename") if item.text]
            if piece and file_names:
                recordings = (load_recording(kit_path / file_name) for file_name in file_names)
                drums[piece].append([_trim_start(recording) for recording in recordings])
    for piece in _PIECES:
        for kit in _SOUNDFONT_KITS:
            part = Part("drums", kit, [Note(0, 1, piece.keys[0], 100)])
            for soundfont_name in SOUNDFONT_NAMES[:2]:
                drums[piece].append([_trim_start(render_part(part, soundfont_name, 1.5))])
    return drums


def _trim_start(sound: Audio) -> Audio:
    magnitudes = np.abs(sound)
    return sound[np.argmax(magnitudes > 0.05 * magnitudes.max()) :]
