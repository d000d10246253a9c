"""Trains and exports the lead-melody model: `python -m akin_training.melody.train`."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from akin_training.export import export_model
from akin_training.melody.dataset import EXAMPLE_FRAME_COUNT, FRAMING, Example, load_example
from akin_training.melody.inference import LeadModel
from akin_training.melody.mixes import create_mix
from akin_training.melody.network import BIN_PITCHES, SPECTROGRAM_BIN_COUNT, LeadNetwork
from akin_training.melody.plain_mixes import create_plain_mix
from akin_training.muon import create_muon_schedules
from akin_training.songs.corpus import render_corpus
from akin_training.training_loop import run_schedules, start_run

_WEIGHT_DECAY = 0.03
_BATCH_SIZE = 10
_CROP_FRAME_COUNT = 80
_TARGET_DEVIATION_SEMITONES = 0.2
_SOURCE_WEIGHTS = torch.tensor([1, 0.6])[:, None, None]


@dataclass(frozen=True)
class _Stage:
    seed: int
    mix_count: int
    plain_mix_count: int
    step_count: int
    learning_rate: float


_STAGES = (
    _Stage(seed=1, mix_count=1700, plain_mix_count=0, step_count=8000, learning_rate=0.012),
    _Stage(seed=2, mix_count=1200, plain_mix_count=300, step_count=500, learning_rate=0.002),
)


def main() -> None:
    start_run(_STAGES[0].seed)
    render_corpus()
    network = LeadNetwork()
    for stage in _STAGES:
        _train_stage(network, stage)
    export_model(
        LeadModel(network),
        "melody_lead",
        {"spectrogram": (3, SPECTROGRAM_BIN_COUNT, FRAMING.padded_frame_count)},
        ("pitches", "probabilities"),
        input_type=torch.int8,
    )


def _train_stage(network: LeadNetwork, stage: _Stage) -> None:
    examples = [load_example(create_mix, 1, index) for index in range(stage.mix_count)]
    examples += [load_example(create_plain_mix, 2, index) for index in range(stage.plain_mix_count)]
    rng = np.random.default_rng(stage.seed)
    run_schedules(
        network,
        lambda: _compute_loss(network, *_draw_batch(examples, rng)),
        stage.step_count,
        create_muon_schedules(network, stage.step_count, stage.learning_rate, _WEIGHT_DECAY),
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
