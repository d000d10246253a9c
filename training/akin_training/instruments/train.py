"""Trains and exports `sound_instruments`."""

import torch
from torch.nn import functional

from akin_training.export import export_model
from akin_training.instruments.network import BAND_COUNT, SEGMENT_FRAME_COUNT, InstrumentNetwork
from akin_training.mixes.augmentation import equalise_spectrograms
from akin_training.mixes.examples import draw_excerpts, load_examples
from akin_training.muon import create_muon_schedules
from akin_training.training_loop import run_schedules, start_run

_STEP_COUNT = 6000
_BATCH_SIZE = 48
# An instrument whose share of the mix power lies between these has no label.
_MAX_ABSENT_POWER = 0.001
_MIN_PRESENT_POWER = 0.03
_LABEL_SMOOTHING = 0.02
_LAYERING_PROBABILITY = 0.4


def train_network() -> InstrumentNetwork:
    start_run(seed=1)
    examples = load_examples("sound_spectrogram", "instrument_powers")
    network = InstrumentNetwork()

    def compute_batch_loss() -> torch.Tensor:
        segments, powers = _draw_batch(examples)
        is_present = powers >= _MIN_PRESENT_POWER
        is_labelled = is_present | (powers <= _MAX_ABSENT_POWER)
        with torch.autocast("cpu"):
            logits = network.compute_logits(segments)
        targets = is_present.float().clamp(_LABEL_SMOOTHING, 1 - _LABEL_SMOOTHING)
        return functional.binary_cross_entropy_with_logits(
            logits.float(), targets, is_labelled.float()
        )

    schedules = create_muon_schedules(network, _STEP_COUNT, learning_rate=0.008, weight_decay=0.08)
    run_schedules(network, compute_batch_loss, _STEP_COUNT, schedules)
    return network


def _draw_batch(examples: list[torch.Tensor]) -> tuple[torch.Tensor, torch.Tensor]:
    """Return segments and `[segment, instrument]` powers. Some segments layer two mixes."""
    segments, frame_powers = draw_excerpts(examples, _BATCH_SIZE, SEGMENT_FRAME_COUNT)
    is_layered = torch.rand(_BATCH_SIZE, 1, 1) < _LAYERING_PROBABILITY
    shares = 0.5 * torch.rand(_BATCH_SIZE, 1, 1) * is_layered
    band_powers, frame_powers = (
        powers.lerp(powers.roll(1, dims=0), shares)
        for powers in ((segments.exp() - 1).square(), frame_powers)
    )
    layered = torch.log(band_powers.sqrt() + 1)
    # With a fixed response, the network takes any moving spectral envelope for a voice.
    return equalise_spectrograms(layered, time_knot_count=9), frame_powers.mean(dim=1)


if __name__ == "__main__":
    export_model(
        train_network(),
        "sound_instruments",
        {"spectrogram": (3 * SEGMENT_FRAME_COUNT, BAND_COUNT)},
        ["probabilities"],
    )
