"""The lead-melody network."""

import math
from typing import cast

import torch
from torch import Tensor, nn
from torch.nn import functional

BINS_PER_SEMITONE = 3
LOWEST_PITCH = 38
SEMITONE_COUNT = 54
PITCH_BIN_COUNT = SEMITONE_COUNT * BINS_PER_SEMITONE
BIN_PITCHES = LOWEST_PITCH + torch.arange(PITCH_BIN_COUNT) / BINS_PER_SEMITONE

# The output of the `melody_spectrogram` graph.
SPECTROGRAM_BIN_COUNT = 228
_SPECTROGRAM_LOWEST_PITCH = 30
_CHANNEL_MEANS = torch.tensor([-70.0, 4, 2])[:, None, None]
_CHANNEL_SCALES = torch.tensor([0.04, 0.1, 0.1])[:, None, None]
_HARMONICS_BY_CHANNEL = (
    (1 / 2, 1, 2, 3, 4, 5, 6, 8),
    (1 / 2, 1, 3 / 2, 2, 5 / 2, 3, 4, 5, 6, 7, 8, 9, 10, 11),
    (1 / 3, 1 / 2, 1, 3 / 2, 2, 3, 4, 5, 6, 7),
)
_SOURCE_COUNT = 2
# Fine bins and frames per coarse cell.
_STRIDE = (BINS_PER_SEMITONE, 2)


class LeadNetwork(nn.Module):
    """Finds pitched sounds at a fine resolution, and selects the lead at a coarse resolution."""

    def __init__(self) -> None:
        super().__init__()
        self.harmonic_rows = _list_harmonic_rows()
        self.fine_layers = nn.Sequential(
            _create_block(nn.Conv2d(len(self.harmonic_rows), 32, 1, bias=False)),
            _create_block(nn.Conv2d(32, 16, 1, bias=False)),
            _create_block(nn.Conv2d(16, 16, 3, padding=1, bias=False)),
        )
        self.downsampling = _create_block(nn.Conv2d(16, 32, _STRIDE, stride=_STRIDE, bias=False))
        self.register_embedding = nn.Parameter(torch.zeros(1, 32, SEMITONE_COUNT, 1))
        self.coarse_layers = nn.ModuleList(
            _create_block(nn.Conv2d(32, 32, 3, padding=dilation, dilation=dilation, bias=False))
            for dilation in ((1, 1), (1, 2), (2, 4))
        )
        self.context_layer = nn.GRU(32, 32, batch_first=True, bidirectional=True)
        self.context_projection = nn.Conv2d(64, 32, 1)
        self.fine_head = nn.Conv2d(16, _SOURCE_COUNT, 1)
        self.coarse_head = nn.Conv2d(32, _SOURCE_COUNT, 1)
        self.rest_head = nn.Conv2d(64, _SOURCE_COUNT, 1)
        nn.init.constant_(cast(Tensor, self.rest_head.bias), math.log(PITCH_BIN_COUNT))

    def forward(self, spectrogram: Tensor) -> Tensor:
        """Map int8 `[batch, channel, bin, frame]` to logits `[batch, source, class, frame]`.

        The sources are the voice and the lead instrument. The last class is a rest.
        """
        harmonics = list_spectrogram_rows(spectrogram)[:, self.harmonic_rows]
        fine = self.fine_layers(harmonics.contiguous(memory_format=torch.channels_last))
        return self.add_context(self.fine_head(fine), self.downsampling(fine))

    def add_context(self, fine_logits: Tensor, coarse: Tensor) -> Tensor:
        """Run the coarse layers, and add their pitch and rest logits to `fine_logits`."""
        coarse = coarse + self.register_embedding
        for layer in self.coarse_layers[:-1]:
            coarse = coarse + layer(coarse)
        with torch.autocast("cpu", enabled=False):
            sequence = _pool_pitches(coarse).float().transpose(1, 2)
            context = self.context_layer(sequence)[0].transpose(1, 2)[:, :, None]
        coarse = coarse + self.context_projection(context)
        coarse = coarse + self.coarse_layers[-1](coarse)

        coarse_logits = functional.interpolate(self.coarse_head(coarse), scale_factor=_STRIDE)
        rest_logits = functional.interpolate(self.rest_head(context), scale_factor=(1, _STRIDE[1]))
        return torch.cat([fine_logits + coarse_logits, rest_logits], dim=2)


def list_spectrogram_rows(spectrogram: Tensor) -> Tensor:
    """Standardise `spectrogram` as `[batch, row, frame]`, for indexing with `harmonic_rows`."""
    standardised = (spectrogram.float() - _CHANNEL_MEANS) * _CHANNEL_SCALES
    # Harmonics above the spectrogram read the padding.
    return functional.pad(standardised, (0, 0, 0, 1)).flatten(1, 2)


def _list_harmonic_rows() -> Tensor:
    """Return `[harmonic, pitch bin]` indices into the padded and flattened spectrogram."""
    fundamental_bins = (BIN_PITCHES - _SPECTROGRAM_LOWEST_PITCH) * BINS_PER_SEMITONE
    rows = [
        channel * (SPECTROGRAM_BIN_COUNT + 1)
        + (fundamental_bins + 12 * BINS_PER_SEMITONE * math.log2(harmonic)).clamp(
            0, SPECTROGRAM_BIN_COUNT
        )
        for channel, harmonics in enumerate(_HARMONICS_BY_CHANNEL)
        for harmonic in harmonics
    ]
    return torch.stack(rows).round().long()


def _create_block(convolution: nn.Conv2d) -> nn.Module:
    return nn.Sequential(convolution, nn.BatchNorm2d(convolution.out_channels), nn.ReLU(True))


def _pool_pitches(features: Tensor) -> Tensor:
    """Return the maximum over the pitch axis of `[batch, channel, pitch, frame]`."""
    return functional.max_pool2d(features, (int(features.shape[2]), 1))[:, :, 0]
