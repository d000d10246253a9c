"""Random mixes of a voice, a lead instrument and an accompaniment."""

from dataclasses import dataclass

import numpy as np

from akin_training.audio import Audio, convert_decibels, normalise_rms
from akin_training.effects import add_reverberation, filter_audio, master_mix, saturate_audio
from akin_training.melody.lead_stems import (
    BLOCK_COUNT,
    SAMPLE_COUNT,
    Lead,
    create_played_lead,
    create_sung_lead,
)
from akin_training.melody.modulation import add_chorus
from akin_training.songs.corpus import Stem, mix_stems
from akin_training.songs.song import Song
from akin_training.voice.curves import Curve

_SILENT_LEAD = Lead(np.zeros(SAMPLE_COUNT, dtype=np.float32), np.zeros(BLOCK_COUNT))
_ACCOMPANIMENT_PROBABILITY = 0.87
_VOICE_PROBABILITY = 0.72
_SOLO_VOICE_PROBABILITY = 0.45
_COUNTERMELODY_PROBABILITY = 0.6
_INSTRUMENTAL_LEAD_PROBABILITY = 0.9


@dataclass(frozen=True)
class Mix:
    audio: Audio
    voice_pitches: Curve
    instrument_pitches: Curve


def create_mix(song: Song, stems: list[Stem], rng: np.random.Generator) -> Mix:
    is_accompanied = rng.random() < _ACCOMPANIMENT_PROBABILITY
    voice = instrument = _SILENT_LEAD
    instrument_level_db = 0.0
    if rng.random() < (_VOICE_PROBABILITY if is_accompanied else _SOLO_VOICE_PROBABILITY):
        voice = create_sung_lead(song, is_accompanied, rng)
        if is_accompanied and rng.random() < _COUNTERMELODY_PROBABILITY:
            instrument = create_played_lead(song, int(rng.integers(7)), rng)
            instrument_level_db = rng.uniform(-10, 3)
    elif rng.random() < _INSTRUMENTAL_LEAD_PROBABILITY:
        instrument = create_played_lead(song, 0, rng)

    if is_accompanied:
        background = _mix_accompaniment(stems[:-1], rng) * convert_decibels(rng.uniform(-6, 8))
    else:
        background = _create_room_noise(rng) * convert_decibels(rng.uniform(-60, -8))
    audio = voice.audio + instrument.audio * convert_decibels(instrument_level_db) + background
    if rng.random() < 0.6:
        audio = master_mix(audio, rng)
    return Mix(audio, voice.pitches, instrument.pitches)


def _mix_accompaniment(stems: list[Stem], rng: np.random.Generator) -> Audio:
    kept_stems = [stem for stem in stems if rng.random() < 0.88] or stems[:1]
    audio = mix_stems(
        [
            (part, _process_chord_stem(audio, rng) if part.role == "chords" else audio)
            for part, audio in kept_stems
        ],
        rng,
    )
    if rng.random() < 0.6:
        audio = add_reverberation(audio, rng, wet_level_db=rng.uniform(-14, 0))
    return normalise_rms(audio)


def _process_chord_stem(audio: Audio, rng: np.random.Generator) -> Audio:
    if rng.random() < 0.12:
        audio = saturate_audio(audio, drive=rng.uniform(1, 6))
    return add_chorus(audio, rng) if rng.random() < 0.3 else audio


def _create_room_noise(rng: np.random.Generator) -> Audio:
    noise = rng.standard_normal(SAMPLE_COUNT, dtype=np.float32)
    return normalise_rms(filter_audio(noise, "lowpass", 50 * 200 ** rng.random(), order=1))
