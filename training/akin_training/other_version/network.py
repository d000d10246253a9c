"""The cover-song model: from the transcriber's activations to embeddings."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from akin_training.harmony.layers import FrameNorm, PitchConvolution, ResidualBlock
from akin_training.harmony.network import ACTIVATION_CHANNEL_COUNT

SEGMENT_HOP_FRAMES = 4

_FINE_CHANNEL_COUNT = 32
_CHANNEL_COUNT = 48
_SEGMENT_CHANNEL_COUNT = 16
_PATTERN_COUNT = 96
_WINDOW_EMBEDDING_SIZE = 128
_WINDOW_SEGMENT_COUNT = 27
_WINDOW_HOP_SEGMENTS = 6
# Lets a track of 7 s fill one window.
_WINDOW_PADDING_SEGMENTS = 9


class CoverNetwork(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.trunk = nn.Sequential(
            nn.Conv2d(2 * ACTIVATION_CHANNEL_COUNT, _FINE_CHANNEL_COUNT, (1, 2), stride=(1, 2)),
            PitchConvolution(_FINE_CHANNEL_COUNT),
            ResidualBlock(_FINE_CHANNEL_COUNT, 1),
            nn.Conv2d(_FINE_CHANNEL_COUNT, _CHANNEL_COUNT, (1, 2), stride=(1, 2)),
            ResidualBlock(_CHANNEL_COUNT, 1),
            ResidualBlock(_CHANNEL_COUNT, 1),
            FrameNorm(),
        )
        self.segment_head = nn.Conv2d(_CHANNEL_COUNT, _SEGMENT_CHANNEL_COUNT, 1, bias=False)
        self.pattern_layers = nn.Sequential(
            ResidualBlock(_CHANNEL_COUNT, 2),
            nn.Conv2d(_CHANNEL_COUNT, _PATTERN_COUNT, 1),
            nn.ReLU(),
        )
        self.window_layers = nn.Sequential(
            nn.LayerNorm([12, _PATTERN_COUNT], elementwise_affine=False),
            nn.Linear(_PATTERN_COUNT, 256),
            nn.ReLU(),
        )
        self.window_head = nn.Linear(256, _WINDOW_EMBEDDING_SIZE)
        self.window_norm = nn.BatchNorm1d(_WINDOW_EMBEDDING_SIZE, affine=False, momentum=0.02)

    def forward(self, activations: Tensor) -> tuple[Tensor, Tensor]:
        """Map `[batch, frame, 60]` (0 to 255) to segment embeddings and pattern strengths.

        Both are `[pitch class, channel, batch, segment]`.
        """
        channels = activations.reshape(len(activations), -1, ACTIVATION_CHANNEL_COUNT, 12)
        scaled = channels.permute(3, 2, 0, 1).contiguous() / 64
        # The square root keeps the weak activations of a noisy recording in play.
        features = self.trunk(torch.cat((scaled, 2 * scaled.sqrt() - 0.5), dim=1))
        segments = self.segment_head(features).float()
        # Audio without pitch is equal in all pitch classes, so its embedding is short.
        centred = segments - segments.mean(dim=0, keepdim=True)
        norms = ((centred * centred).sum(dim=(0, 1), keepdim=True) + 1).sqrt()
        return centred / norms, self.pattern_layers(features)

    def embed_windows(self, mean_patterns: Tensor) -> Tensor:
        """Map `[window, pitch class, channel]` to unit vectors that ignore transposition."""
        pooled = self.window_layers(mean_patterns).amax(dim=1)
        return functional.normalize(self.window_norm(self.window_head(pooled).float()), dim=1)


class CoverModel(nn.Module):
    """The interface that engine/src/otherVersion/embedTrack.ts calls."""

    def __init__(self, network: CoverNetwork) -> None:
        super().__init__()
        self.network = network

    def forward(self, activations: Tensor) -> tuple[Tensor, Tensor]:
        segments, patterns = self.network(activations[None].float())
        mean_patterns = functional.avg_pool1d(
            patterns.reshape(12, _PATTERN_COUNT, -1),
            _WINDOW_SEGMENT_COUNT,
            _WINDOW_HOP_SEGMENTS,
            _WINDOW_PADDING_SEGMENTS,
            count_include_pad=False,
        )
        return (
            segments.permute(2, 3, 1, 0).reshape(-1, 12 * _SEGMENT_CHANNEL_COUNT),
            self.network.embed_windows(mean_patterns.permute(2, 0, 1)),
        )
