"""Layers on `[pitch class, channel, batch, frame]` whose output rotates with a transposition.

In this order of axes, every layer is a matrix product or a convolution without a transpose.
"""

import torch
from torch import Tensor, nn
from torch.nn import functional

# Rows 2k and 2k + 1 are the cosine and sine of k cycles per octave. Frequencies 0 and 6 have
# no sine, so they share the first pair.
_ANGLES = torch.outer(torch.arange(6), torch.arange(12)) * torch.pi / 6
_SINUSOIDS = torch.stack((_ANGLES.cos(), _ANGLES.sin()), dim=1).flatten(0, 1)
_SINUSOIDS[1] = torch.cos(torch.arange(12) * torch.pi)
_FOURIER_BASIS = functional.normalize(_SINUSOIDS, dim=1)
# The factor of the convolution theorem in this basis, which gives weights the scale of taps.
_KERNEL_SCALE = 6**0.5


class MatrixLayer(nn.Module):
    """A layer that arranges its weights in a larger matrix."""

    frozen_matrix: Tensor | None = None

    def build_matrix(self) -> Tensor:
        raise NotImplementedError

    def get_matrix(self) -> Tensor:
        return self.build_matrix() if self.frozen_matrix is None else self.frozen_matrix


def freeze_matrices(network: nn.Module) -> None:
    """Call this before an export, so that ONNX Runtime need not build the matrices on load."""
    for layer in network.modules():
        if isinstance(layer, MatrixLayer):
            layer.frozen_matrix = layer.build_matrix().detach()


class PitchConvolution(MatrixLayer):
    """A circular convolution over all pitch classes.

    It multiplies in the Fourier domain, which takes a quarter of the operations.
    """

    def __init__(self, channel_count: int) -> None:
        super().__init__()
        shape = (channel_count, 12, channel_count)
        self.weight = nn.Parameter(0.2 * torch.randn(shape) / channel_count**0.5)
        self.channel_count = channel_count

    def build_matrix(self) -> Tensor:
        """Return one matrix per pair of rows of `_FOURIER_BASIS`."""
        weights = _KERNEL_SCALE * self.weight.transpose(0, 1)
        zeros = torch.zeros_like(weights[:1])
        real, imaginary = weights[2::2], weights[3::2]
        real_products = _join_blocks(weights[:1], zeros, zeros, weights[1:2])
        return torch.cat((real_products, _join_blocks(real, -imaginary, imaginary, real)))

    def forward(self, features: Tensor) -> Tensor:
        spectrum = _FOURIER_BASIS @ features.reshape(12, -1)
        product = self.get_matrix() @ spectrum.reshape(6, 2 * self.channel_count, -1)
        return (_FOURIER_BASIS.T @ product.reshape(12, -1)).reshape_as(features)


class ResidualBlock(nn.Module):
    """Combines three frames that are `dilation` apart, and then all pitch classes."""

    def __init__(self, channel_count: int, dilation: int) -> None:
        super().__init__()
        self.layers = nn.Sequential(
            nn.Conv2d(
                channel_count, channel_count, (1, 3), padding=(0, dilation), dilation=(1, dilation)
            ),
            nn.ReLU(inplace=True),
            PitchConvolution(channel_count),
        )

    def forward(self, features: Tensor) -> Tensor:
        return torch.add(features, self.layers(features))


class FrameNorm(nn.Module):
    """Scales each frame to a root mean square of 1."""

    def forward(self, features: Tensor) -> Tensor:
        return features * (features * features).mean(dim=(0, 1), keepdim=True).add(1e-3).rsqrt()


def _join_blocks(*blocks: Tensor) -> Tensor:
    """Arrange four stacks of matrices in two rows of two."""
    return torch.cat((torch.cat(blocks[:2], dim=2), torch.cat(blocks[2:], dim=2)), dim=1)
