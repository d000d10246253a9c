"""Renders parts through the C API of FluidSynth, for which conda-forge has no binding."""

from ctypes import CDLL, c_double, c_void_p
from ctypes.util import find_library
from functools import cache
from pathlib import Path

import numpy as np

from akin_training.audio import SAMPLE_RATE_HZ, Audio
from akin_training.songs.song import Part

SOUNDFONT_NAMES = ("FluidR3_GM", "MuseScore_General_Full", "TimGM6mb")

_SOUNDFONT_DIRECTORY = Path("/usr/share/sounds/sf2")
_CHANNEL = 0
_PERCUSSION_BANK = 128
_SETTINGS = {
    b"synth.reverb.active": 0,
    b"synth.chorus.active": 0,
    b"synth.lock-memory": 0,
    b"synth.polyphony": 48,
}

_library = CDLL(find_library("fluidsynth"))
_library.new_fluid_settings.restype = c_void_p
_library.new_fluid_synth.restype = c_void_p


def render_part(part: Part, soundfont_name: str, duration_s: float) -> Audio:
    """Return the first `duration_s` of `part`: dry, mono, tuned to 440 Hz and of any level."""
    synthesiser, soundfont_id = _load_synthesiser(soundfont_name)
    _library.fluid_synth_system_reset(synthesiser)
    # Discards the samples that FluidSynth has buffered from the previous part.
    _read_audio(synthesiser, 256)
    bank = 0 if part.is_pitched else _PERCUSSION_BANK
    _library.fluid_synth_program_select(synthesiser, _CHANNEL, soundfont_id, bank, part.program)

    # A velocity of 0 ends a note.
    events = [(note.start_s, note.pitch, note.velocity) for note in part.notes]
    if part.is_pitched:
        events += [(note.end_s, note.pitch, 0) for note in part.notes]

    audio = np.empty(round(duration_s * SAMPLE_RATE_HZ), dtype=np.float32)
    start = 0
    for time_s, pitch, velocity in sorted(event for event in events if event[0] < duration_s):
        end = round(time_s * SAMPLE_RATE_HZ)
        audio[start:end] = _read_audio(synthesiser, end - start)
        _library.fluid_synth_noteon(synthesiser, _CHANNEL, pitch, velocity)
        start = end
    audio[start:] = _read_audio(synthesiser, len(audio) - start)
    return audio


@cache
def _load_synthesiser(soundfont_name: str) -> tuple[c_void_p, int]:
    path = (_SOUNDFONT_DIRECTORY / f"{soundfont_name}.sf2").resolve(strict=True)
    settings = c_void_p(_library.new_fluid_settings())
    _library.fluid_settings_setnum(settings, b"synth.sample-rate", c_double(SAMPLE_RATE_HZ))
    for name, value in _SETTINGS.items():
        _library.fluid_settings_setint(settings, name, value)
    synthesiser = c_void_p(_library.new_fluid_synth(settings))
    return synthesiser, _library.fluid_synth_sfload(synthesiser, bytes(path), 1)


def _read_audio(synthesiser: c_void_p, sample_count: int) -> Audio:
    left = np.empty(sample_count, dtype=np.float32)
    right = np.empty_like(left)
    _library.fluid_synth_write_float(
        synthesiser, sample_count, left.ctypes, 0, 1, right.ctypes, 0, 1
    )
    return left + right
