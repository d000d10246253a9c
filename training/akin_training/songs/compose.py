"""Composes a whole song from a seed."""

from random import Random

from akin_training.songs.drum_parts import compose_drums, compose_percussion
from akin_training.songs.pitched_parts import compose_bass, compose_chord_part, compose_lead
from akin_training.songs.progression import compose_progression
from akin_training.songs.song import Song
from akin_training.songs.styles import STYLES
from akin_training.songs.timeline import create_timeline


def compose_song(seed: int) -> Song:
    rng = Random(seed)
    style = rng.choices(STYLES, [style.weight for style in STYLES])[0]
    is_sequenced = rng.random() < style.sequenced_probability
    timeline = create_timeline(style, is_sequenced, rng)
    progression = compose_progression(style, timeline, rng)

    parts = []
    if rng.random() < style.drum_probability:
        parts.append(compose_drums(style, timeline, is_sequenced, rng))
    if rng.random() < 0.3 * style.drum_probability:
        parts.append(compose_percussion(timeline, rng))
    parts.append(compose_bass(style, timeline, progression, rng))
    for layer in rng.sample(style.layers, rng.choice((1, 2, 2, 2, 3))):
        parts.append(compose_chord_part(layer, timeline, progression, rng))
    parts.append(compose_lead(style, timeline, progression, rng))

    return Song(
        style_name=style.name,
        tonic=progression.tonic,
        mode=progression.mode,
        bpm=timeline.bpm,
        beats_per_bar=style.beats_per_bar,
        beat_times_s=timeline.beat_times_s,
        chords=progression.chords,
        parts=parts,
    )
