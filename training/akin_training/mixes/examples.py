"""The features and labels of all mixes, computed once and cached."""

import logging

import numpy as np
import torch

from akin_training.audio import compute_rms_level, prepare_samples
from akin_training.graphs import Framing, map_chunks
from akin_training.mixes.labels import label_events, measure_instrument_powers
from akin_training.mixes.mix import create_mix
from akin_training.paths import CACHE_DIRECTORY
from akin_training.songs.corpus import SONG_COUNT, render_corpus

_MIX_COUNT = 4 * SONG_COUNT
_EXAMPLE_DIRECTORY = CACHE_DIRECTORY / "mixes"
# The engine's `RHYTHM_FRAMING` and `SOUND_FRAMING`.
_RHYTHM_FRAMING = Framing(1024, 512, chunk_frame_count=256, margin_frame_count=0)
_SOUND_FRAMING = Framing(1536, 768, chunk_frame_count=192, margin_frame_count=0)

logger = logging.getLogger(__name__)


def load_examples(*names: str) -> list[torch.Tensor]:
    """Return one float16 tensor per name of `_create_example`, with the mix as its first axis."""
    render_corpus()
    _EXAMPLE_DIRECTORY.mkdir(exist_ok=True)
    rows = []
    for seed in range(_MIX_COUNT):
        path = _EXAMPLE_DIRECTORY / f"{seed}.pt"
        if not path.exists():
            torch.save(_create_example(seed), path)
            logger.info("created mix %d of %d", seed + 1, _MIX_COUNT)
        example = torch.load(path, mmap=True)
        rows.append([example[name] for name in names])
    return [torch.stack(column) for column in zip(*rows, strict=True)]


def _create_example(seed: int) -> dict[str, torch.Tensor]:
    mix = create_mix(seed)
    samples = prepare_samples(mix.audio)
    inputs = {"rmsLevel": np.array([compute_rms_level(samples)], dtype=np.float32)}
    rhythm = map_chunks("rhythm_spectrogram", samples, _RHYTHM_FRAMING, inputs)
    sound = map_chunks("sound_spectrogram", samples, _SOUND_FRAMING, inputs)
    arrays = {
        "rhythm_spectrogram": rhythm["spectrogram"],
        "events": label_events(mix, _RHYTHM_FRAMING.hop_size_samples).T,
        "sound_spectrogram": sound["spectrogram"],
        "instrument_powers": measure_instrument_powers(mix, _SOUND_FRAMING.hop_size_samples).T,
    }
    return {name: torch.from_numpy(array).half() for name, array in arrays.items()}


def draw_excerpts(
    tensors: list[torch.Tensor], batch_size: int, frame_count: int
) -> list[torch.Tensor]:
    """Return the same random excerpts of each `[mix, frame, ...]` tensor, as float32."""
    mix_count, total_frame_count = tensors[0].shape[:2]
    mix_indices = torch.randint(mix_count, (batch_size, 1))
    starts = torch.randint(total_frame_count - frame_count + 1, (batch_size, 1))
    return [tensor[mix_indices, starts + torch.arange(frame_count)].float() for tensor in tensors]
