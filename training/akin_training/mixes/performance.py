"""Makes the stems of a song sound less like a soundfont and more like a recorded band."""

import itertools
from dataclasses import replace

import numpy as np

from akin_training.audio import SAMPLE_RATE_HZ, Audio
from akin_training.effects import add_reverberation, compress_dynamics, filter_audio, saturate_audio
from akin_training.mixes.drum_sampler import play_drums
from akin_training.mixes.recorded_voice import sing_notes, speak_notes
from akin_training.songs.corpus import Stem
from akin_training.songs.song import Note, Part, Song
from akin_training.voice.synthesise import synthesise_voice

VOICE_PROGRAM = 53

_CLEAN_ELECTRIC_GUITAR_PROGRAMS = (26, 27, 28)
_MODULATION_RATE_HZ = 100


def perform_stem(stem: Stem, song: Song, rng: np.random.Generator) -> Stem:
    part, audio = stem
    if part.role == "drums":
        part, audio = _perform_drums(stem, rng)
    elif part.role == "lead" and rng.random() < (0.2 if song.style_name == "jazz" else 0.55):
        part, audio = _perform_vocals(stem, song, rng)
    elif part.family in ("winds", "strings", "guitar") and rng.random() < 0.7:
        is_expressive = part.role == "lead"
        audio = _modulate_audio(audio, rng.uniform(0.002, 0.012 if is_expressive else 0.004), rng)

    if part.program in _CLEAN_ELECTRIC_GUITAR_PROGRAMS and rng.random() < 0.4:
        audio = saturate_audio(audio, drive=rng.lognormal(0.7, 0.9))
        audio = filter_audio(audio, "lowpass", rng.uniform(2500, 5000), order=4)
    if rng.random() < 0.2:
        audio = add_reverberation(audio, rng, wet_level_db=rng.uniform(-16, -4))
    return part, audio


def _perform_drums(stem: Stem, rng: np.random.Generator) -> Stem:
    part, audio = stem
    if rng.random() < 0.85:
        keys = sorted({note.pitch for note in part.notes})
        muted_keys = {key for key in keys if rng.random() < 0.08}
        part = replace(part, notes=[note for note in part.notes if note.pitch not in muted_keys])
        audio = play_drums(part.notes, len(audio), rng)
    return part, compress_dynamics(audio, rng) if rng.random() < 0.4 else audio


def _perform_vocals(stem: Stem, song: Song, rng: np.random.Generator) -> Stem:
    part, lead_audio = stem
    shift = rng.integers(52, 72) - np.median([note.pitch for note in part.notes])
    notes = [note._replace(pitch=note.pitch + 12 * round(shift / 12)) for note in part.notes]
    if rng.random() < (0.7 if song.style_name == "hip_hop" else 0.05):
        notes = _compose_rap(song, rng)
        audio = speak_notes(notes, len(lead_audio), rng)
    elif rng.random() < 0.55:
        audio = sing_notes(notes, len(lead_audio), rng)
    else:
        audio = synthesise_voice(notes, len(lead_audio), rng).audio
    return Part("lead", VOICE_PROGRAM, notes), audio


def _compose_rap(song: Song, rng: np.random.Generator) -> list[Note]:
    beats = np.arange(0, len(song.beat_times_s) - 1, 0.25)
    beats = beats[rng.random(len(beats)) < 0.65]
    times_s = np.interp(beats, np.arange(len(song.beat_times_s)), song.beat_times_s)
    return [Note(start_s, end_s, 0, 100) for start_s, end_s in itertools.pairwise(times_s)]


def _modulate_audio(audio: Audio, pitch_deviation: float, rng: np.random.Generator) -> Audio:
    """Add pitch drift, vibrato and swells. `pitch_deviation` is relative to the frequency."""
    times_s = np.arange(0, len(audio) / SAMPLE_RATE_HZ, 1 / _MODULATION_RATE_HZ)

    def draw_curve(interval_s: float) -> Audio:
        knots_s = np.arange(0, times_s[-1], interval_s)
        values = np.interp(times_s, knots_s, rng.standard_normal(len(knots_s)))
        return np.asarray(values, dtype=np.float32)

    vibrato = draw_curve(0.7) * np.sin(2 * np.pi * rng.uniform(4.5, 6.5) * times_s)
    delays_s = pitch_deviation * (0.1 * draw_curve(0.15) + 0.03 * vibrato)
    indices = np.arange(len(audio), dtype=float)
    positions = np.interp(indices, times_s * SAMPLE_RATE_HZ, (times_s + delays_s) * SAMPLE_RATE_HZ)
    gains = np.exp(25 * pitch_deviation * draw_curve(0.3))
    sample_gains = np.interp(indices, times_s * SAMPLE_RATE_HZ, gains)
    return np.asarray(np.interp(positions, indices, audio) * sample_gains, dtype=np.float32)
