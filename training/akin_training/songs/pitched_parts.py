"""Bass lines, chord parts and lead melodies."""

import itertools
from collections.abc import Sequence
from random import Random

from akin_training.songs.progression import Progression
from akin_training.songs.song import Note, Part
from akin_training.songs.styles import Style
from akin_training.songs.timeline import Hit, Timeline

_LEAD_BEAT_RHYTHMS = ("o.-.", "o.o.", "x.o.", "x.-.", "o-o-", "o...")
_LOW_LEAD_PROGRAMS = (42, 57, 60, 66, 67)
_HIGH_LEAD_PROGRAMS = (11, 40, 68, 73, 110)


def compose_bass(style: Style, timeline: Timeline, progression: Progression, rng: Random) -> Part:
    rhythm = rng.choice(style.bass)
    is_walking = rhythm == "xxxx"
    movement_probability = 1 if is_walking else rng.choice((0, 0.2, 0.5, 0.7))
    lowest_pitch = rng.randint(28, 35)
    legato = rng.uniform(0.6, 1)
    notes = []
    previous_chord = None
    for beat, length in timeline.repeat_rhythm(rhythm, rng):
        chord = progression.get_chord(beat)
        remaining_beats = progression.get_beats_until_change(beat)
        pitch = _list_pitches([chord.bass], lowest_pitch, 1)[0]
        if chord is previous_chord and rng.random() < movement_probability:
            is_passing = length >= remaining_beats or rng.random() < 0.2
            tones = progression.get_scale(beat) if is_passing else chord.pitch_classes[:3]
            pitch = rng.choice(_list_pitches(tones, pitch - 5, 5))
        hit = Hit(beat, min(length, remaining_beats) * legato)
        notes.append(timeline.create_note(hit, pitch, 88 if beat % 1 else 100, rng))
        previous_chord = chord
    return Part("bass", rng.choice(style.bass_programs), notes)


def compose_chord_part(
    layer: tuple[str, list[int], list[str]],
    timeline: Timeline,
    progression: Progression,
    rng: Random,
) -> Part:
    texture, programs, rhythms = layer
    if texture == "pad":
        spans = itertools.pairwise(progression.boundary_beats)
        hits = [Hit(start, end - start) for start, end in spans]
    else:
        hits = timeline.repeat_rhythm(rng.choice(rhythms), rng)
    play_hits = _play_single_notes if texture in ("arpeggio", "riff") else _play_chords
    notes = play_hits(texture, hits, timeline, progression, rng)
    return Part("chords", rng.choice(programs), notes)


def compose_lead(style: Style, timeline: Timeline, progression: Progression, rng: Random) -> Part:
    """Compose phrases that move mostly by step and favour chord tones on long or strong notes."""
    program = rng.choice(style.lead_programs)
    centre = rng.randint(62, 72)
    centre += 7 * (program in _HIGH_LEAD_PROGRAMS) - 10 * (program in _LOW_LEAD_PROGRAMS)
    beat_rhythms = [rng.choice(_LEAD_BEAT_RHYTHMS)] * timeline.beats_per_bar
    beat_rhythms[rng.randrange(timeline.beats_per_bar)] = rng.choice(("x.-.", "o.x."))
    phrase_beats = rng.choice((2, 2, 4)) * timeline.beats_per_bar
    sounding_beats = phrase_beats - rng.uniform(1, 3)
    pickup_beats = rng.choice((-1, 0, 0, 1))
    legato = rng.uniform(0.8, 1)
    pitch = centre
    notes = []
    for beat, length in timeline.repeat_rhythm("".join(beat_rhythms), rng):
        if (beat + pickup_beats) % phrase_beats >= sounding_beats:
            continue
        is_stable = (length >= 1 or beat % 2 == 0) and rng.random() < 0.8
        chord_tones = progression.get_chord(beat).pitch_classes
        tones = chord_tones if is_stable else progression.get_scale(beat)
        target = rng.gauss(0.75 * pitch + 0.25 * centre, 2.8)
        _, pitch = min((abs(item - target), item) for item in _list_pitches(tones, centre - 10, 14))
        notes.append(timeline.create_note(Hit(beat, min(length, 3) * legato), pitch, 95, rng))
    trimmed = [
        note._replace(end_s=min(note.end_s, following.start_s))
        for note, following in itertools.pairwise(notes)
    ]
    return Part("lead", program, trimmed + notes[-1:])


def _play_chords(
    texture: str, hits: list[Hit], timeline: Timeline, progression: Progression, rng: Random
) -> list[Note]:
    lowest_pitch = rng.randint(43, 52) if texture == "strum" else rng.randint(50, 62)
    voice_count = rng.randint(5, 6) if texture == "strum" else rng.randint(3, 4)
    has_left_hand = texture in ("block", "pad") and rng.random() < 0.5
    string_delay_s = rng.uniform(0.003, 0.012) if texture == "strum" else 0
    max_length_beats = rng.uniform(0.1, 0.25) if texture == "stab" else 8
    legato = rng.uniform(0.55, 1) if texture in ("block", "power") else 0.97
    velocity = rng.uniform(65, 100)
    notes = []
    for beat, length in hits:
        chord = progression.get_chord(beat)
        if texture == "power":
            root_pitch = _list_pitches([chord.root], 38, 1)[0]
            pitches = _list_pitches([chord.root, chord.pitch_classes[2]], root_pitch, 3)
        else:
            pitches = _list_pitches(chord.pitch_classes, lowest_pitch, voice_count)
        if has_left_hand:
            pitches += _list_pitches([chord.bass], lowest_pitch - 14, 1)
        if beat % 1:
            pitches.reverse()
        length = min(length, max_length_beats, progression.get_beats_until_change(beat))
        hit_velocity = velocity * (0.88 if beat % 1 else 1)
        note = timeline.create_note(Hit(beat, length * legato), 0, hit_velocity, rng)
        for index, pitch in enumerate(pitches):
            start_s = max(0, note.start_s + (index - 2) * string_delay_s)
            notes.append(note._replace(start_s=start_s, pitch=pitch))
    return notes


def _play_single_notes(
    texture: str, hits: list[Hit], timeline: Timeline, progression: Progression, rng: Random
) -> list[Note]:
    """Repeat one contour in every bar: over chord tones in an arpeggio, the scale in a riff."""
    lowest_pitch = rng.randint(40, 58)
    contour = [0, *rng.choices(range(6), k=4 * timeline.beats_per_bar)]
    sustain = rng.choice((0.9, 1.9, 3.9)) if texture == "arpeggio" else 0.9
    notes = []
    for beat, length in hits:
        chord = progression.get_chord(beat)
        tones = chord.pitch_classes if texture == "arpeggio" else progression.get_scale(beat)
        pitches = _list_pitches(tones, _list_pitches([chord.bass], lowest_pitch, 1)[0], 6)
        pitch = pitches[contour[round(4 * (beat % timeline.beats_per_bar))]]
        hit = Hit(beat, min(length * sustain, progression.get_beats_until_change(beat)))
        notes.append(timeline.create_note(hit, pitch, 76 if beat % 1 else 88, rng))
    return notes


def _list_pitches(pitch_classes: Sequence[int], lowest_pitch: int, count: int) -> list[int]:
    """Return the first `count` pitches from `lowest_pitch` upwards in `pitch_classes`."""
    pitches = (pitch for pitch in itertools.count(lowest_pitch) if pitch % 12 in pitch_classes)
    return list(itertools.islice(pitches, count))
