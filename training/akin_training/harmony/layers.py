"""Layers on `[batch, frame, pitch class, channel]` whose output rotates with a transposition."""

import torch
from torch import Tensor, nn
from torch.nn import functional

_INTERVALS = (torch.arange(12)[:, None] - torch.arange(12)) % 12


class PitchConvolution(nn.Module):
    """A convolution along pitch, run as one matrix product.

    `offsets[input position, output position]` selects the tap. The default wraps at the octave.
    """

    def __init__(
        self, input_channel_count: int, output_channel_count: int, offsets: Tensor = _INTERVALS
    ) -> None:
        super().__init__()
        self.offsets = offsets
        shape = (output_channel_count, input_channel_count, int(offsets.max()) + 1)
        self.taps = nn.Parameter(
            torch.randn(shape) / (2 * len(offsets) * input_channel_count) ** 0.5
        )
        self.bias = nn.Parameter(torch.zeros(output_channel_count))
        self.output_shape = (offsets.shape[1], output_channel_count)

    def forward(self, features: Tensor) -> Tensor:
        taps = self.taps.transpose(0, 2).contiguous()[self.offsets]
        matrix = taps.transpose(1, 2).flatten(2).flatten(0, 1)
        product = features.flatten(2) @ matrix
        return product.reshape(*features.shape[:2], *self.output_shape) + self.bias.to(
            product.dtype
        )


class ResidualBlock(nn.Module):
    """Combines three frames that are `dilation` apart, and then all pitch classes."""

    def __init__(self, channel_count: int, dilation: int) -> None:
        super().__init__()
        self.dilation = dilation
        self.time_layer = nn.Linear(3 * channel_count, channel_count)
        self.pitch_layer = PitchConvolution(channel_count, channel_count)
        self.normalise = create_frame_norm(channel_count)

    def forward(self, features: Tensor) -> Tensor:
        present = self.normalise(features)
        padded = functional.pad(present, (0, 0, 0, 0, self.dilation, self.dilation))
        past, future = padded[:, : -2 * self.dilation], padded[:, 2 * self.dilation :]
        hidden = functional.relu(self.time_layer(torch.cat((past, present, future), dim=3)))
        return torch.add(features, self.pitch_layer(hidden))


def create_frame_norm(channel_count: int) -> nn.Module:
    return nn.LayerNorm([12, channel_count], elementwise_affine=False)
