"""A temporal convolutional network over the bands of the `rhythm_spectrogram` graph."""

import torch
from torch import nn
from torch.nn import functional

BAND_COUNT = 64

_ONSET_CHANNEL_COUNT = 80
_BEAT_CHANNEL_COUNT = 48


class _Layer(nn.Sequential):
    """Convolves along time. Tensors are `[batch, channel, 1, frame]`, since Conv2d is fastest."""

    def __init__(self, input_count: int, output_count: int, size: int, dilation: int = 1) -> None:
        super().__init__(
            nn.Conv2d(
                input_count,
                output_count,
                (1, size),
                padding=(0, size // 2 * dilation),
                dilation=(1, dilation),
                bias=False,
            ),
            nn.BatchNorm2d(output_count),
            nn.ReLU(inplace=True),
        )


class RhythmNetwork(nn.Module):
    """Onsets see 0.4 s on each side, too little to infer them from a familiar pattern.

    Beats and downbeats see 3.3 s on each side.
    """

    def __init__(self) -> None:
        super().__init__()
        self.onset_input = _Layer(3 * BAND_COUNT, _ONSET_CHANNEL_COUNT, 1)
        self.onset_layers = nn.ModuleList(
            _Layer(_ONSET_CHANNEL_COUNT, _ONSET_CHANNEL_COUNT, 3, dilation)
            for dilation in (1, 2, 4, 8)
        )
        self.onset_head = nn.Conv2d(_ONSET_CHANNEL_COUNT, 5, 1)
        self.beat_input = _Layer(_ONSET_CHANNEL_COUNT, _BEAT_CHANNEL_COUNT, 1)
        self.beat_layers = nn.ModuleList(
            _Layer(_BEAT_CHANNEL_COUNT, _BEAT_CHANNEL_COUNT, 5, dilation)
            for dilation in (1, 2, 4, 8, 16, 32)
        )
        self.beat_head = nn.Conv2d(_BEAT_CHANNEL_COUNT, 2, 1)

    def compute_logits(self, spectrograms: torch.Tensor) -> torch.Tensor:
        """Map `[batch, frame, band]` to `[batch, frame, event]`."""
        previous = functional.pad(spectrograms, (0, 0, 2, 0))
        rises = [(spectrograms - previous[:, 2 - lag : -lag]).relu() for lag in (1, 2)]
        features = torch.cat([spectrograms / 4 - 1, *rises], dim=2)
        hidden = self.onset_input(features.unsqueeze(1).permute(0, 3, 1, 2))
        for layer in self.onset_layers:
            hidden = hidden + layer(hidden)
        onset_logits = self.onset_head(hidden)
        hidden = self.beat_input(hidden)
        for layer in self.beat_layers:
            hidden = hidden + layer(hidden)
        return torch.cat([onset_logits, self.beat_head(hidden)], dim=1).flatten(2).transpose(1, 2)

    def forward(self, spectrograms: torch.Tensor) -> torch.Tensor:
        return self.compute_logits(spectrograms).sigmoid()
