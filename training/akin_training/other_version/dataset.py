"""Pairs of transcribed versions, with the alignment between them."""

from typing import NamedTuple

import numpy as np
import torch
from numpy.typing import NDArray
from torch import Tensor

from akin_training.graphs import run_model
from akin_training.harmony.augmentation import degrade_levels
from akin_training.harmony.network import ACTIVATION_CHANNEL_COUNT
from akin_training.other_version.network import SEGMENT_HOP_FRAMES
from akin_training.versions.corpus import load_corpus
from akin_training.versions.recording import FRAME_COUNT, NO_TRIAD_CLASS

_CROP_FRAME_COUNT = 88
_MAX_INTERFERENCE = 0.45


class Transcriptions(NamedTuple):
    activations: NDArray[np.uint8]
    """`[recording, frame, channel, pitch class]`, in the key of the work."""
    beats: NDArray[np.float32]


class Batch(NamedTuple):
    activations: Tensor
    """`[version, work, frame, 60]`."""
    positions: Tensor
    """`[work, segment]`: where each segment of the first version is in the second, or NaN."""


def transcribe_versions(rng: np.random.Generator) -> Transcriptions:
    corpus = load_corpus()
    transcriptions = []
    for index, transposition in enumerate(corpus.transposition[corpus.key != NO_TRIAD_CLASS]):
        outputs = run_model("harmony_transcriber", {"levels": degrade_levels(corpus, index, rng)})
        activations = outputs["activations"].reshape(FRAME_COUNT, -1, 12)
        transcriptions.append(np.roll(activations, -int(transposition), axis=2))
    return Transcriptions(np.stack(transcriptions), corpus.beats[: len(transcriptions)])


def draw_batch(data: Transcriptions, work_count: int, rng: np.random.Generator) -> Batch:
    pairs, positions = [], []
    for work in rng.choice(len(data.beats) // 2, work_count, replace=False):
        (first, first_beats), (second, second_beats) = (
            _draw_crop(data, 2 * work + version, rng) for version in rng.permutation(2)
        )
        pairs.append((first, second))
        segments = np.arange(len(second_beats))
        positions.append(np.interp(first_beats, second_beats, segments, left=np.nan, right=np.nan))
    return Batch(
        torch.from_numpy(np.array(pairs)).transpose(0, 1).flatten(3),
        torch.from_numpy(np.array(positions)),
    )


def _draw_crop(
    data: Transcriptions, index: int, rng: np.random.Generator
) -> tuple[NDArray[np.float32], NDArray[np.float64]]:
    """Return activations at a random speed, and the beat at the centre of each segment."""
    span = rng.uniform(0.7, 1) * (FRAME_COUNT - 1)
    frames = rng.uniform(0, FRAME_COUNT - 1 - span) + np.linspace(0, span, _CROP_FRAME_COUNT)
    earlier = frames.astype(int)
    fractions = (frames - earlier).astype(np.float32)[:, None, None]
    source = data.activations[index]
    crop = (1 - fractions) * source[earlier] + fractions * source[earlier + 1]

    # Real recordings are transcribed less cleanly, which a share of another work imitates.
    other = data.activations[rng.integers(len(data.beats)), -_CROP_FRAME_COUNT:]
    shares = _MAX_INTERFERENCE * rng.random((ACTIVATION_CHANNEL_COUNT, 1), np.float32) ** 2
    segment_frames = frames.reshape(-1, SEGMENT_HOP_FRAMES).mean(axis=1)
    segment_beats = np.interp(segment_frames, np.arange(FRAME_COUNT), data.beats[index])
    return crop + shares * (other - crop), segment_beats
