"""One version of a work: its own tempo, style, chord substitutions and phrasing."""

import itertools
from dataclasses import dataclass, replace
from random import Random

from akin_training.songs.pitched_parts import compose_bass, compose_chord_part, compose_lead
from akin_training.songs.progression import Progression
from akin_training.songs.song import SCALES, Chord, Note, Part, Quality
from akin_training.songs.styles import STYLES, Style
from akin_training.songs.timeline import Hit, Timeline
from akin_training.versions.riffs import play_riff
from akin_training.versions.work import MelodyNote, Work

# The textures that can play a work's riff, and their alternative voicings.
_RIFF_VOICINGS: dict[str, list[tuple[int, ...]]] = {
    "bass": [(28,), (31,)],
    "power": [(38, 45), (40, 47, 52)],
    "riff": [(40,), (48,), (55,)],
}


@dataclass(frozen=True)
class Arrangement:
    timeline: Timeline
    progression: Progression
    accompaniment: list[Part]
    melody: list[Note]
    backing_melody: list[Note]
    """The melody at a constant distance in scale steps."""


def arrange_work(work: Work, duration_ratio: float, rng: Random) -> Arrangement:
    """`duration_ratio` is at least 1, and slows the work's own tempo."""
    timeline = _vary_timeline(work.timeline, duration_ratio, rng)
    style = work.style if rng.random() < 0.55 else _choose_style(work, rng)
    progression = _vary_progression(work.progression, rng)
    accompaniment = _compose_accompaniment(work, style, timeline, progression, rng)
    melody = _vary_melody(work, rng)
    step_count = rng.choice((-3, -2, 2, 2))
    backing_melody = [_move_by_scale_steps(note, step_count, progression) for note in melody]
    return Arrangement(
        timeline=timeline,
        progression=progression,
        accompaniment=accompaniment,
        melody=_perform_melody(melody, timeline, rng),
        backing_melody=_perform_melody(backing_melody, timeline, rng),
    )


def _compose_accompaniment(
    work: Work, style: Style, timeline: Timeline, progression: Progression, rng: Random
) -> list[Part]:
    riff = work.riff if rng.random() < 0.85 else None

    def get_part_rng(copy_probability: float) -> Random:
        return Random(work.part_seed) if rng.random() < copy_probability else rng

    def apply_riff(part: Part, texture: str) -> Part:
        if riff is None or texture not in _RIFF_VOICINGS or rng.random() < 0.15:
            return part
        voicing = rng.choice(_RIFF_VOICINGS[texture])
        return replace(part, notes=play_riff(riff, work.tonic, voicing, timeline, progression, rng))

    parts = [
        apply_riff(compose_chord_part(layer, timeline, progression, get_part_rng(0.4)), layer[0])
        for layer in rng.sample(style.layers, rng.choices(range(4), (1, 9, 8, 2))[0])
    ]
    if rng.random() < 0.85 or not parts:
        bass = compose_bass(style, timeline, progression, get_part_rng(0.6))
        parts.append(apply_riff(bass, "bass"))
    if rng.random() < 0.3:
        parts.append(compose_lead(style, timeline, progression, rng))
    return parts


def _choose_style(work: Work, rng: Random) -> Style:
    styles = [
        style
        for style in STYLES
        if style.beats_per_bar == work.style.beats_per_bar
        and 0.8 * style.bpm_range[0] <= work.timeline.bpm <= 1.3 * style.bpm_range[1]
    ]
    return rng.choices(styles, [style.weight for style in styles])[0]


def _vary_timeline(timeline: Timeline, duration_ratio: float, rng: Random) -> Timeline:
    delay_s = rng.uniform(0, 0.5)
    return replace(
        timeline,
        bpm=timeline.bpm / duration_ratio,
        beat_times_s=[delay_s + time_s * duration_ratio for time_s in timeline.beat_times_s],
        swing_ratio=rng.choice((timeline.swing_ratio, 0.5)),
    )


def _vary_progression(progression: Progression, rng: Random) -> Progression:
    """Substitute some chords throughout, and hold others over the next change."""
    probability = rng.choice((0, 0, 0.05, 0.1, 0.25))
    substitutes = {
        chord.root: _substitute_chord(chord, progression, rng)
        for chord in {chord.root: chord for chord in progression.chords}.values()
        if rng.random() < probability
    }
    has_plain_triads = rng.random() < 0.35
    chords: list[Chord] = []
    for original in progression.chords:
        chord = substitutes.get(original.root, original)
        if has_plain_triads:
            chord = replace(chord, pitch_classes=chord.pitch_classes[:3], bass=chord.root)
        chords.append(chords[-1] if chords and rng.random() < probability / 2 else chord)
    return replace(progression, chords=chords)


def _substitute_chord(chord: Chord, progression: Progression, rng: Random) -> Chord:
    """Return the triad of the key on a root a third or a fourth away."""
    scale = [(progression.tonic + interval) % 12 for interval in SCALES[progression.mode]]
    root = rng.choice([item for item in scale if (item - chord.root) % 12 in (3, 4, 5, 7, 8, 9)])
    third = 4 if (root + 4) % 12 in scale else 3
    quality: Quality = "major" if third == 4 else "minor"
    pitch_classes = (root, (root + third) % 12, (root + 7) % 12)
    return replace(chord, root=root, quality=quality, pitch_classes=pitch_classes, bass=root)


def _vary_melody(work: Work, rng: Random) -> list[MelodyNote]:
    """Displace phrases and notes in time, and change, add and drop notes."""
    amount = rng.uniform(0.15, 1)
    last_beat = work.timeline.beat_count - 0.1
    melody = []
    for phrase in work.phrases:
        phrase_delay = rng.gauss(0, 0.35 * amount)
        change_probability = 0.8 if rng.random() < 0.12 * amount else 0.22 * amount
        for beat, length, pitch in phrase:
            count = 2 if length >= 1 and rng.random() < 0.5 * amount else 1
            for index in range(count):
                start = beat + index * length / count + rng.gauss(phrase_delay, 0.18 * amount)
                note = MelodyNote(
                    min(max(start, 0), last_beat), length * rng.uniform(0.8, 1.5), pitch
                )
                if index > 0 or rng.random() < change_probability:
                    step_count = rng.choice((-2, -1, -1, 1, 1, 2))
                    note = _move_by_scale_steps(note, step_count, work.progression)
                melody.append(note)
    return sorted(note for note in melody if rng.random() > 0.1 * amount)


def _move_by_scale_steps(note: MelodyNote, step_count: int, progression: Progression) -> MelodyNote:
    scale = progression.get_scale(note.beat)
    direction = 1 if step_count > 0 else -1
    pitches = range(note.pitch + direction, note.pitch + 13 * direction, direction)
    return note._replace(
        pitch=[item for item in pitches if item % 12 in scale][abs(step_count) - 1]
    )


def _perform_melody(melody: list[MelodyNote], timeline: Timeline, rng: Random) -> list[Note]:
    notes = [
        timeline.create_note(Hit(beat, length), pitch, rng.uniform(80, 110), rng)
        for beat, length, pitch in melody
    ]
    return [
        note._replace(end_s=min(note.end_s, following.start_s))
        for note, following in itertools.pairwise(notes)
        if following.start_s - note.start_s > 0.07
    ] + notes[-1:]
