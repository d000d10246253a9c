"""The form of the lead-melody network that the engine runs."""

from typing import cast

import torch
from torch import Tensor, nn
from torch.nn import functional
from torch.nn.utils.fusion import fuse_conv_bn_eval

from akin_training.melody.network import (
    BINS_PER_SEMITONE,
    LOWEST_PITCH,
    PITCH_BIN_COUNT,
    LeadNetwork,
    list_spectrogram_rows,
)

_BAND_SIZE_BINS = 18
_MIN_PROBABILITY = 1e-6


class LeadModel(nn.Module):
    """Computes the logits of `network`, and reduces them to a few values per frame.

    It runs the fine layers on one band of pitches at a time, so that they fit the CPU cache.
    """

    def __init__(self, network: LeadNetwork) -> None:
        super().__init__()
        self.network = network.eval()
        self.fine_convolutions = nn.ModuleList(
            fuse_conv_bn_eval(cast(nn.Conv2d, convolution), cast(nn.BatchNorm2d, normalisation))
            for convolution, normalisation, _ in map(nn.Module.children, network.fine_layers)
        )

    def forward(self, spectrogram: Tensor) -> tuple[Tensor, Tensor]:
        """Return the most probable MIDI pitch and its probability, each as `[frame, source]`."""
        rows = list_spectrogram_rows(spectrogram[None])
        fine_logits, coarse = [], []
        for start_bin in range(0, PITCH_BIN_COUNT, _BAND_SIZE_BINS):
            fine = self._run_fine_layers(rows, start_bin, start_bin + _BAND_SIZE_BINS)
            fine_logits.append(self.network.fine_head(fine))
            coarse.append(self.network.downsampling(fine))
        logits = self.network.add_context(torch.cat(fine_logits, dim=2), torch.cat(coarse, dim=2))
        return _pick_peaks(logits[0].permute(2, 0, 1))

    def _run_fine_layers(self, rows: Tensor, start_bin: int, end_bin: int) -> Tensor:
        *pointwise_layers, last_layer = cast(list[nn.Conv2d], list(self.fine_convolutions))
        # The last layer reads one more bin on each side, which is 0 beyond the pitch range.
        lower_padding, upper_padding = int(start_bin == 0), int(end_bin == PITCH_BIN_COUNT)
        bins = slice(start_bin - 1 + lower_padding, end_bin + 1 - upper_padding)
        features = rows.index_select(1, self.network.harmonic_rows[:, bins].flatten())
        # ONNX Runtime would copy the input of a 2D convolution into another layout.
        features = features.view(1, pointwise_layers[0].in_channels, -1)
        for layer in pointwise_layers:
            features = functional.conv1d(features, layer.weight.squeeze(3), layer.bias).relu()
        features = features.view(1, last_layer.in_channels, bins.stop - bins.start, -1)
        features = functional.pad(features, (1, 1, lower_padding, upper_padding))
        return functional.conv2d(features, last_layer.weight, last_layer.bias).relu()


def _pick_peaks(logits: Tensor) -> tuple[Tensor, Tensor]:
    """Interpolate the highest peak of `[frame, source, class]`, and sum its three bins."""
    probabilities = logits.softmax(dim=2)[..., :-1]
    peak_bins = probabilities.argmax(dim=2, keepdim=True)
    padded = functional.pad(probabilities, (1, 1))
    lower, centre, upper = (padded.gather(2, peak_bins + offset) for offset in range(3))
    masses = lower + centre + upper + _MIN_PROBABILITY
    pitches = LOWEST_PITCH + (peak_bins + (upper - lower) / masses) / BINS_PER_SEMITONE
    return pitches[..., 0], masses[..., 0]
