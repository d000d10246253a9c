"""Trains and exports `rhythm_activations`."""

import torch
from torch.nn import functional

from akin_training.export import export_model
from akin_training.mixes.augmentation import equalise_spectrograms
from akin_training.mixes.examples import draw_excerpts, load_examples
from akin_training.muon import create_muon_schedules
from akin_training.rhythm.network import BAND_COUNT, RhythmNetwork
from akin_training.training_loop import run_schedules, start_run

_STEP_COUNT = 4500
_BATCH_SIZE = 16
_EXCERPT_FRAME_COUNT = 448
_EVENT_WEIGHTS = torch.tensor([1, 1, 1, 0.3, 0.3, 1.5, 1])
_POSITIVE_WEIGHT = torch.tensor(2.0)


def train_network() -> RhythmNetwork:
    start_run(seed=1)
    examples = load_examples("rhythm_spectrogram", "events")
    network = RhythmNetwork()

    def compute_batch_loss() -> torch.Tensor:
        spectrograms, events = draw_excerpts(examples, _BATCH_SIZE, _EXCERPT_FRAME_COUNT)
        with torch.autocast("cpu"):
            logits = network.compute_logits(equalise_spectrograms(spectrograms))
        return functional.binary_cross_entropy_with_logits(
            logits.float(), events, _EVENT_WEIGHTS, pos_weight=_POSITIVE_WEIGHT
        )

    schedules = create_muon_schedules(network, _STEP_COUNT, learning_rate=0.008, weight_decay=0.08)
    run_schedules(network, compute_batch_loss, _STEP_COUNT, schedules)
    return network


if __name__ == "__main__":
    export_model(
        train_network(),
        "rhythm_activations",
        {"spectrogram": (1, _EXCERPT_FRAME_COUNT, BAND_COUNT)},
        ["activations"],
        dynamic_axes={"spectrogram": {1: "frame"}, "activations": {1: "frame"}},
    )
