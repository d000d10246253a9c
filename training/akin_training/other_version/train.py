"""Trains and exports the cover-song model: `python -m akin_training.other_version.train`."""

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from akin_training.export import export_model
from akin_training.harmony.layers import freeze_matrices
from akin_training.harmony.network import ACTIVATION_CHANNEL_COUNT
from akin_training.muon import create_muon_schedules
from akin_training.other_version.dataset import Transcriptions, draw_batch, transcribe_versions
from akin_training.other_version.network import CoverModel, CoverNetwork
from akin_training.training_loop import run_schedules, start_run
from akin_training.versions.recording import FRAME_COUNT

_SEED = 1
_STEP_COUNT = 3000
_LEARNING_RATE = 0.004
_WORK_COUNT = 32
_ANCHOR_COUNT = 192
_TEMPERATURE = 0.1
_WINDOW_LOSS_WEIGHT = 0.3


def main() -> None:
    rng = start_run(_SEED)
    data = transcribe_versions(np.random.default_rng(_SEED))
    network = CoverNetwork()
    schedules = create_muon_schedules(network, _STEP_COUNT, _LEARNING_RATE, weight_decay=0.1)
    run_schedules(network, lambda: _compute_batch_loss(network, data, rng), _STEP_COUNT, schedules)
    freeze_matrices(network)
    export_model(
        CoverModel(network),
        "other_version_embedder",
        {"activations": (FRAME_COUNT, 12 * ACTIVATION_CHANNEL_COUNT)},
        ["segmentEmbeddings", "windowEmbeddings"],
        {"activations": {0: "frame"}},
        input_type=torch.uint8,
    )


def _compute_batch_loss(
    network: CoverNetwork, data: Transcriptions, rng: np.random.Generator
) -> Tensor:
    batch = draw_batch(data, _WORK_COUNT, rng)
    with torch.autocast("cpu"):
        segments, patterns = network(batch.activations.flatten(0, 1))
        windows = network.embed_windows(patterns.mean(dim=3).permute(2, 0, 1))
        segment_loss = _compute_segment_loss(segments.permute(2, 3, 0, 1), batch.positions)
    return segment_loss + _WINDOW_LOSS_WEIGHT * _compute_window_loss(windows)


def _compute_segment_loss(segments: Tensor, positions: Tensor) -> Tensor:
    """InfoNCE: an anchor must find its position among all second versions in all twelve keys."""
    first, second = segments.chunk(2)
    aligned = positions.isfinite().nonzero()
    works, anchor_segments = aligned[torch.randperm(len(aligned))[:_ANCHOR_COUNT]].unbind(dim=1)
    anchors = first[works, anchor_segments] / _TEMPERATURE
    rotations = torch.stack([anchors.roll(shift, dims=1) for shift in range(12)], dim=1)
    logits = rotations.flatten(2) @ second.flatten(2).flatten(0, 1).T

    targets = positions[works, anchor_segments]
    neighbours = torch.stack((targets.floor(), targets.ceil()), dim=1).long()
    matching_logits = (anchors[:, None] * second[works[:, None], neighbours]).sum(dim=(2, 3))
    totals = logits.exp().sum(dim=2).float().sum(dim=1)
    return torch.mean(totals.log() - matching_logits.logsumexp(dim=1))


def _compute_window_loss(windows: Tensor) -> Tensor:
    logits = (windows @ windows.T / _TEMPERATURE).fill_diagonal_(-torch.inf)
    return functional.cross_entropy(logits, torch.arange(len(windows)).roll(len(windows) // 2))


if __name__ == "__main__":
    main()
