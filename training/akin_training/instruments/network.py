"""A convolutional network over segments of the `sound_spectrogram` graph."""

import torch
from torch import nn
from torch.nn import functional

from akin_training.mixes.labels import INSTRUMENTS

BAND_COUNT = 128
SEGMENT_FRAME_COUNT = 64

_CONTRAST_RADIUS_BANDS = 6


def _create_layer(input_count: int, output_count: int, stride: tuple[int, int]) -> nn.Module:
    return nn.Sequential(
        nn.Conv2d(input_count, output_count, 3, stride, padding=1, bias=False),
        nn.BatchNorm2d(output_count),
        nn.ReLU(inplace=True),
    )


class InstrumentNetwork(nn.Module):
    smoothing: torch.Tensor

    def __init__(self) -> None:
        super().__init__()
        distances = (torch.arange(BAND_COUNT)[:, None] - torch.arange(BAND_COUNT)).abs()
        neighbours = (distances <= _CONTRAST_RADIUS_BANDS).float()
        self.register_buffer("smoothing", functional.normalize(neighbours, p=1, dim=0))
        self.layers = nn.Sequential(
            _create_layer(2, 16, (2, 2)),
            _create_layer(16, 32, (2, 2)),
            _create_layer(32, 48, (1, 2)),
            _create_layer(48, 64, (2, 2)),
            _create_layer(64, 64, (1, 1)),
            nn.Conv2d(64, 128, (1, BAND_COUNT // 16), bias=False),
            nn.BatchNorm2d(128),
            nn.ReLU(inplace=True),
        )
        self.head = nn.Sequential(nn.Dropout(0.2), nn.Linear(2 * 128, len(INSTRUMENTS)))

    def compute_logits(self, segments: torch.Tensor) -> torch.Tensor:
        """Map `[segment, frame, band]` to `[segment, instrument]`."""
        contrast = segments - segments @ self.smoothing
        features = torch.stack([segments / 2 - 1.5, contrast], dim=3).permute(0, 3, 1, 2)
        hidden = self.layers(features).flatten(2)
        logits: torch.Tensor = self.head(torch.cat([hidden.mean(2), hidden.amax(2)], dim=1))
        return logits

    def forward(self, spectrogram: torch.Tensor) -> torch.Tensor:
        """Map `[frame, band]` to probabilities as `[segment, instrument]`."""
        segments = spectrogram.reshape(-1, SEGMENT_FRAME_COUNT, BAND_COUNT)
        return self.compute_logits(segments).sigmoid()
