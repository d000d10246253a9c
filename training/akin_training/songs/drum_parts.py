"""Drum kit and hand percussion parts, on General MIDI percussion keys."""

from random import Random

from akin_training.songs.song import Note, Part
from akin_training.songs.styles import Style
from akin_training.songs.timeline import Hit, Timeline

KICKS = (35, 36)
SNARES = (38, 40)
SIDE_STICK = 37
CLAP = 39
CLOSED_HI_HAT = 42
PEDAL_HI_HAT = 44
OPEN_HI_HAT = 46
TOMS = (50, 48, 47, 45, 43, 41)
CRASHES = (49, 57, 52, 55)
RIDES = (51, 59, 53)

_ACOUSTIC_KITS = (0, 0, 8, 16, 32, 40)
_ELECTRONIC_KITS = (0, 16, 24, 25)
# Tambourine, shakers, congas, bongos, cowbell, claves and wood blocks, claps, timbales.
_PERCUSSION_SETS = ((54,), (69,), (70,), (62, 63, 64), (60, 61), (56,), (75, 76), (39,), (65, 66))
_PERCUSSION_BEAT_RHYTHMS = ("xx", "xxxx", "o-oo", "o", "-o")

type _Stroke = tuple[float, int, float]
"""Beat, percussion key and velocity."""


def compose_drums(style: Style, timeline: Timeline, is_sequenced: bool, rng: Random) -> Part:
    kick = rng.choice(KICKS)
    snare = SIDE_STICK if rng.random() < style.side_stick_probability else rng.choice(SNARES)
    ghost_velocity = rng.uniform(45, 100)
    strokes = _compose_cymbals(style, timeline, rng)
    for beat, _ in timeline.repeat_rhythm(rng.choice(style.kick), rng):
        strokes.append((beat, kick, 92 if beat % 1 else 108))
    for beat, _ in timeline.repeat_rhythm(rng.choice(style.snare), rng):
        strokes.append((beat, snare, ghost_velocity if beat % 1 else 110))

    phrase_beats = 4 * timeline.beats_per_bar
    first_end = rng.randint(1, 4) * timeline.beats_per_bar
    for end in range(first_end, timeline.beat_count, phrase_beats):
        if rng.random() < (0.25 if is_sequenced else 0.6):
            start = end - rng.choice((1, 1, 2, 2, 3))
            strokes = [stroke for stroke in strokes if not start <= stroke[0] <= end]
            strokes += _compose_fill(start, end, rng)
            strokes += [(end, kick, 112), (end, rng.choice(CRASHES), 100)]

    notes = [_create_stroke_note(stroke, timeline, rng) for stroke in strokes]
    kit = rng.choice(_ELECTRONIC_KITS if is_sequenced else _ACOUSTIC_KITS)
    return Part("drums", kit, sorted(notes))


def compose_percussion(timeline: Timeline, rng: Random) -> Part:
    keys = rng.choice(_PERCUSSION_SETS)
    rhythm = rng.choice(_PERCUSSION_BEAT_RHYTHMS) * timeline.beats_per_bar
    if keys == (CLAP,):
        rhythm = ".x.x"[: timeline.beats_per_bar]
    notes = [
        _create_stroke_note((beat, rng.choice(keys), 70 if beat % 1 else 95), timeline, rng)
        for beat, _ in timeline.repeat_rhythm(rhythm, rng)
    ]
    return Part("percussion", 0, notes)


def _compose_cymbals(style: Style, timeline: Timeline, rng: Random) -> list[_Stroke]:
    velocity = rng.uniform(70, 110)
    offbeat_velocity = velocity * rng.uniform(0.65, 1.05)
    hits = timeline.repeat_rhythm(rng.choice(style.cymbal), rng)
    strokes: list[_Stroke] = []
    if rng.random() < style.ride_probability:
        key = rng.choices(RIDES, (5, 3, 1))[0]
        open_probability = 0.0
        if rng.random() < style.ride_probability:
            strokes += [(beat, PEDAL_HI_HAT, 85) for beat in range(1, timeline.beat_count, 2)]
    else:
        key = OPEN_HI_HAT if rng.random() < style.ride_probability else CLOSED_HI_HAT
        open_probability = rng.choice((0, 0, 0.1, 0.1, 0.25, 1))
    for beat, _ in hits:
        is_open = beat % 1 == 0.5 and rng.random() < open_probability
        strokes.append(
            (beat, OPEN_HI_HAT if is_open else key, offbeat_velocity if beat % 1 else velocity)
        )
    return strokes


def _compose_fill(start_beat: int, end_beat: int, rng: Random) -> list[_Stroke]:
    steps_per_beat = rng.choice((2, 3, 4, 4))
    keys = rng.choice((SNARES[:1], TOMS, (SNARES[0], SNARES[0], *TOMS[::2])))
    step_count = (end_beat - start_beat) * steps_per_beat
    return [
        (
            start_beat + step / steps_per_beat,
            keys[step * len(keys) // step_count],
            rng.uniform(75, 115),
        )
        for step in range(step_count)
        if rng.random() < 0.85
    ]


def _create_stroke_note(stroke: _Stroke, timeline: Timeline, rng: Random) -> Note:
    beat, key, velocity = stroke
    return timeline.create_note(Hit(beat, 0.2), key, velocity, rng)
