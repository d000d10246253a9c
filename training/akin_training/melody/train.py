"""Trains and exports the lead-melody model: `python -m akin_training.melody.train`."""

from collections.abc import Sequence

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from akin_training.export import export_model
from akin_training.melody.dataset import EXAMPLE_FRAME_COUNT, FRAMING, Example, load_example
from akin_training.melody.network import BIN_PITCHES, SPECTROGRAM_BIN_COUNT, LeadModel, LeadNetwork
from akin_training.muon import create_muon_schedules
from akin_training.songs.corpus import render_corpus
from akin_training.training_loop import run_schedules, start_run

_SEED = 1
_EXAMPLE_COUNT = 1700
_STEP_COUNT = 8000
_LEARNING_RATE = 0.012
_WEIGHT_DECAY = 0.03
_BATCH_SIZE = 10
_CROP_FRAME_COUNT = 80
_TARGET_DEVIATION_SEMITONES = 0.2
_SOURCE_WEIGHTS = torch.tensor([1, 0.6])[:, None, None]


def main() -> None:
    rng = start_run(_SEED)
    render_corpus()
    examples = [load_example(_SEED, index) for index in range(_EXAMPLE_COUNT)]
    network = LeadNetwork()
    schedules = create_muon_schedules(network, _STEP_COUNT, _LEARNING_RATE, _WEIGHT_DECAY)
    run_schedules(
        network, lambda: _compute_loss(network, *_draw_batch(examples, rng)), _STEP_COUNT, schedules
    )
    export_model(
        LeadModel(network),
        "melody_lead",
        {"spectrogram": (3, SPECTROGRAM_BIN_COUNT, FRAMING.padded_frame_count)},
        ("pitches", "probabilities"),
        input_type=torch.int8,
    )


def _draw_batch(examples: Sequence[Example], rng: np.random.Generator) -> tuple[Tensor, Tensor]:
    spectrograms, pitches = [], []
    for index in rng.integers(len(examples), size=_BATCH_SIZE):
        start = rng.integers(EXAMPLE_FRAME_COUNT - _CROP_FRAME_COUNT + 1)
        spectrograms.append(examples[index].spectrogram[..., start : start + _CROP_FRAME_COUNT])
        pitches.append(examples[index].pitches[..., start : start + _CROP_FRAME_COUNT])
    return torch.from_numpy(np.stack(spectrograms)), torch.from_numpy(np.stack(pitches))


def _compute_loss(network: LeadNetwork, spectrograms: Tensor, pitches: Tensor) -> Tensor:
    """Return the cross-entropy against a Gaussian around each pitch of `[batch, source, frame]`."""
    distances = (BIN_PITCHES[:, None] - pitches[:, :, None]) / _TARGET_DEVIATION_SEMITONES
    targets = torch.cat([torch.exp(-0.5 * distances**2), pitches[:, :, None] == 0], dim=2)
    targets = functional.normalize(targets, p=1, dim=2, eps=0.01) * _SOURCE_WEIGHTS
    with torch.autocast("cpu"):
        logits: Tensor = network(spectrograms)
    return -(targets * logits.float().log_softmax(dim=2)).sum(dim=(1, 2)).mean()


if __name__ == "__main__":
    main()
