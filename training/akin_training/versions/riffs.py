"""Riffs: figures that the bass and the guitars repeat in unison on the root of each chord."""

from random import Random
from typing import NamedTuple

from akin_training.songs.progression import Progression
from akin_training.songs.song import Note
from akin_training.songs.timeline import Hit, Timeline

_NOTE_LENGTHS_STEPS = (1, 1, 1, 1, 2, 2, 3, 4)


class Riff(NamedTuple):
    length_beats: int
    notes: list[tuple[Hit, int]]
    """Each hit, with its pitch in semitones above the root."""


def compose_riff(intervals: list[int], timeline: Timeline, rng: Random) -> Riff:
    length_beats = rng.choice((1, 1, 2)) * timeline.beats_per_bar
    step_beats = 0.25 if timeline.bpm < rng.uniform(70, 140) else 0.5
    root_probability = rng.uniform(0, 0.4)
    notes: list[tuple[Hit, int]] = []
    beat = 0.0
    while beat < length_beats:
        hit = Hit(beat, min(rng.choice(_NOTE_LENGTHS_STEPS) * step_beats, length_beats - beat))
        is_root = rng.random() < (root_probability if notes else 0.8)
        if not notes or rng.random() < 0.88:
            notes.append((hit, 0 if is_root else rng.choice(intervals)))
        beat += hit.length_beats
    return Riff(length_beats, notes)


def play_riff(
    riff: Riff,
    tonic: int,
    voicing: tuple[int, ...],
    timeline: Timeline,
    progression: Progression,
    rng: Random,
) -> list[Note]:
    """`voicing` holds the MIDI pitches that sound together for the lowest root."""
    legato = rng.uniform(0.6, 1)
    notes = []
    for start_beat in range(0, timeline.beat_count, riff.length_beats):
        for (offset_beats, length_beats), interval in riff.notes:
            beat = start_beat + offset_beats
            if beat >= timeline.beat_count:
                break
            root = progression.get_chord(beat).root
            # Away from the tonic, a note that leaves the key becomes the root.
            is_kept = root == tonic or (root + interval) % 12 in progression.get_scale(beat)
            shift = (root - voicing[0]) % 12 + (interval if is_kept else 0)
            note = timeline.create_note(Hit(beat, length_beats * legato), 0, 95, rng)
            notes += [note._replace(pitch=pitch + shift) for pitch in voicing]
    return notes
