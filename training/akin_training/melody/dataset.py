"""Spectrograms and frame labels of random mixes, which are computed once and cached."""

from collections.abc import Callable
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from akin_training.audio import (
    HALF_SAMPLE_RATE_HZ,
    compute_rms_level,
    convert_decibels,
    prepare_samples,
)
from akin_training.effects import change_speed
from akin_training.graphs import Framing, TensorMap, run_model
from akin_training.melody.mixes import Mix
from akin_training.paths import CACHE_DIRECTORY
from akin_training.songs.corpus import SONG_COUNT, Stem, load_song
from akin_training.songs.song import Song
from akin_training.voice.curves import BLOCK_RATE_HZ

# `MELODY_FRAMING` of engine/src/melody/parameters.ts.
FRAMING = Framing(
    window_size_samples=1408, hop_size_samples=352, chunk_frame_count=256, margin_frame_count=16
)
_CHUNK_COUNT = 2
EXAMPLE_FRAME_COUNT = _CHUNK_COUNT * FRAMING.padded_frame_count
_DETUNING_RANGE_SEMITONES = (-2.6, 1.4)
_MIN_LEAD_NOTE_COUNT = 4

type MixFactory = Callable[[Song, list[Stem], np.random.Generator], Mix]


@dataclass(frozen=True)
class Example:
    spectrogram: NDArray[np.int8]
    """Shape `[channel, bin, EXAMPLE_FRAME_COUNT]`."""
    pitches: NDArray[np.float32]
    """MIDI pitch of the voice, then of the lead instrument, per frame; 0 in a rest."""


def load_example(create_mix: MixFactory, seed: int, index: int) -> Example:
    """The cache is keyed by `seed` and `index`, so each `create_mix` needs its own seed."""
    path = CACHE_DIRECTORY / "melody" / f"{seed}-{index}.npz"
    if not path.exists():
        rng = np.random.default_rng([seed, index])
        example = _create_example(_draw_mix(create_mix, rng), rng)
        path.parent.mkdir(exist_ok=True)
        np.savez(path, spectrogram=example.spectrogram, pitches=example.pitches)
    with np.load(path) as arrays:
        return Example(**arrays)


def _draw_mix(create_mix: MixFactory, rng: np.random.Generator) -> Mix:
    while True:
        song, stems = load_song(int(rng.integers(SONG_COUNT)))
        if len(song.parts[-1].notes) >= _MIN_LEAD_NOTE_COUNT:
            return create_mix(song, stems, rng)


def _create_example(mix: Mix, rng: np.random.Generator) -> Example:
    detuning_semitones = rng.uniform(*_DETUNING_RANGE_SEMITONES)
    speed_ratio = 2 ** (detuning_semitones / 12)
    # Twice the speed at the full sample rate is the same signal as half the sample rate.
    samples = prepare_samples(change_speed(mix.audio, 2 * speed_ratio))
    # The engine divides by the level of the whole track, from which a passage may differ.
    rms_level = compute_rms_level(samples) * convert_decibels(rng.triangular(-5, -1, 12))
    padded = np.pad(samples, (FRAMING.window_size_samples // 2, FRAMING.window_size_samples))
    chunks = []
    for first_frame in range(0, EXAMPLE_FRAME_COUNT, FRAMING.padded_frame_count):
        chunk = padded[first_frame * FRAMING.hop_size_samples :][: FRAMING.chunk_sample_count]
        inputs: TensorMap = {"samples": chunk, "rmsLevel": np.array([rms_level], dtype=np.float32)}
        chunks.append(run_model("melody_spectrogram", inputs)["spectrogram"])

    times_s = np.arange(EXAMPLE_FRAME_COUNT) * FRAMING.hop_size_samples / HALF_SAMPLE_RATE_HZ
    blocks = (times_s * speed_ratio * BLOCK_RATE_HZ).astype(int)
    pitches = np.stack([mix.voice_pitches[blocks], mix.instrument_pitches[blocks]])
    pitches[pitches > 0] += detuning_semitones
    return Example(np.concatenate(chunks, axis=2), pitches.astype(np.float32))
