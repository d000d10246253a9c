"""Trains and exports the transcriber: `python -m akin_training.harmony.train`."""

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from akin_training.export import export_model
from akin_training.harmony.augmentation import degrade_levels
from akin_training.harmony.layers import freeze_matrices
from akin_training.harmony.network import BIN_COUNT, TranscriberModel, TranscriberNetwork
from akin_training.muon import create_muon_schedules
from akin_training.training_loop import run_schedules, start_run
from akin_training.versions.corpus import load_corpus
from akin_training.versions.recording import FRAME_COUNT, Recording

_SEED = 1
_STEP_COUNT = 6000
_LEARNING_RATE = 0.005
_BATCH_SIZE = 12
_KEY_LOSS_WEIGHT = 0.3
# For the bass, the lead and all parts.
_NOTE_LOSS_WEIGHTS = torch.tensor([[10.0], [35.0], [20.0]])


def main() -> None:
    rng = start_run(_SEED)
    corpus = load_corpus()
    network = TranscriberNetwork()
    schedules = create_muon_schedules(network, _STEP_COUNT, _LEARNING_RATE, weight_decay=0.05)
    run_schedules(
        network, lambda: _compute_batch_loss(network, corpus, rng), _STEP_COUNT, schedules
    )
    freeze_matrices(network)
    export_model(
        TranscriberModel(network),
        "harmony_transcriber",
        {"levels": (FRAME_COUNT, BIN_COUNT)},
        ["activations", "chordLogProbabilities", "keyLogProbabilities"],
        {"levels": {0: "frame"}},
        input_type=torch.uint8,
    )


def _compute_batch_loss(
    network: TranscriberNetwork, corpus: Recording, rng: np.random.Generator
) -> Tensor:
    indices = rng.integers(len(corpus.levels), size=_BATCH_SIZE)
    levels = np.stack([degrade_levels(corpus, index, rng) for index in indices])
    chords, note_activity, keys = (
        torch.from_numpy(labels[indices])
        for labels in (corpus.chords, corpus.note_activity, corpus.key)
    )
    with torch.autocast("cpu"):
        logits = network(torch.from_numpy(levels).float())
    local_keys = keys[:, None].expand(-1, FRAME_COUNT)
    return (
        functional.cross_entropy(logits.chords.mT, chords.long())
        + functional.binary_cross_entropy_with_logits(
            logits.notes, note_activity.mT / 255, _NOTE_LOSS_WEIGHTS
        )
        + _KEY_LOSS_WEIGHT * functional.cross_entropy(logits.key, keys.long())
        + _KEY_LOSS_WEIGHT * functional.cross_entropy(logits.local_keys.mT, local_keys.long())
    )


if __name__ == "__main__":
    main()
