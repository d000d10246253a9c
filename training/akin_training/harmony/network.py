"""The transcriber: from the tuned spectrum to chords, key and note activations."""

import math
from typing import NamedTuple

import torch
from torch import Tensor, nn
from torch.nn import functional

from akin_training.harmony.layers import FrameNorm, MatrixLayer, PitchConvolution, ResidualBlock

BIN_COUNT = 252
ACTIVATION_CHANNEL_COUNT = 5

_NOTE_OCTAVE_COUNT = 6
_NOTE_CHANNEL_COUNT = 10
_CHANNEL_COUNT = 32
_DILATIONS = (1, 1, 2, 4, 8)

# Levels are in steps of 0.5 dB, with full scale at 255.
_MIN_REFERENCE_LEVEL = 135
_DYNAMIC_RANGE = 110
_REFERENCE_RADIUS_FRAMES = 4
_CONTRAST_RADIUS_BINS = 9

_BINS = torch.arange(BIN_COUNT)
# The index of the tap that joins each `[pitch class, octave, bin]`.
_NOTE_SEMITONES = torch.arange(12 * _NOTE_OCTAVE_COUNT).reshape(-1, 12).T
_TAP_INDICES = _BINS + 3 * (_NOTE_SEMITONES.max() - _NOTE_SEMITONES[:, :, None])
_SMOOTHING = functional.normalize(
    ((_BINS[:, None] - _BINS).abs() <= _CONTRAST_RADIUS_BINS).float(), p=1, dim=0
)


class _NoteConvolution(MatrixLayer):
    """A convolution along the whole spectrum with one output per semitone."""

    def __init__(self) -> None:
        super().__init__()
        shape = (_NOTE_CHANNEL_COUNT, 2, int(_TAP_INDICES.max()) + 1)
        self.taps = nn.Parameter(torch.randn(shape) / (4 * BIN_COUNT) ** 0.5)
        self.bias = nn.Parameter(torch.zeros(_NOTE_CHANNEL_COUNT * _NOTE_OCTAVE_COUNT))

    def build_matrix(self) -> Tensor:
        """Return `[pitch class * channel * octave, input channel * bin]`."""
        taps = self.taps.index_select(2, _TAP_INDICES.flatten())
        weights = torch.unflatten(taps, 2, _TAP_INDICES.shape)
        return weights.permute(2, 0, 3, 1, 4).reshape(-1, 2 * BIN_COUNT)

    def forward(self, spectra: Tensor) -> Tensor:
        """Map `[batch, frame, input channel * bin]` to the layout of `harmony.layers`."""
        notes = self.get_matrix() @ spectra.reshape(-1, 2 * BIN_COUNT).T
        biases = self.bias[:, None, None].to(notes.dtype)
        return notes.reshape(12, len(biases), len(spectra), -1) + biases


class Logits(NamedTuple):
    """A class axis has 12 major triads, 12 minor triads and "none"."""

    chords: Tensor
    """`[batch, frame, class]`."""
    notes: Tensor
    """`[batch, frame, 3, pitch class]` for the bass, the lead and all parts."""
    key: Tensor
    """`[batch, class]`."""
    local_keys: Tensor
    """`[batch, frame, class]`, an auxiliary target that only training uses."""


class TranscriberNetwork(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.trunk = nn.Sequential(
            _NoteConvolution(),
            nn.ReLU(),
            nn.Conv2d(_NOTE_CHANNEL_COUNT * _NOTE_OCTAVE_COUNT, _CHANNEL_COUNT, 1),
            *(ResidualBlock(_CHANNEL_COUNT, dilation) for dilation in _DILATIONS),
            FrameNorm(),
        )
        self.frame_head = nn.Conv2d(_CHANNEL_COUNT, 9, 1)
        self.key_evidence = nn.Sequential(nn.Conv2d(_CHANNEL_COUNT, _CHANNEL_COUNT, 1), nn.ReLU())
        self.key_head = nn.Sequential(
            PitchConvolution(_CHANNEL_COUNT), nn.ReLU(), nn.Conv2d(_CHANNEL_COUNT, 3, 1)
        )

    def forward(self, levels: Tensor) -> Logits:
        """`levels` is `[batch, frame, bin]`."""
        features = self.trunk(_normalise_levels(levels))
        frames = self.frame_head(features).float().permute(2, 3, 1, 0)
        chords, notes, local_keys = frames.split([3, 3, 3], dim=2)
        key = self.key_head(self.key_evidence(features).mean(dim=3, keepdim=True))
        return Logits(
            chords=_list_classes(chords),
            notes=notes,
            key=_list_classes(key.float().permute(2, 3, 1, 0))[:, 0],
            local_keys=_list_classes(local_keys),
        )


class TranscriberModel(nn.Module):
    """The interface that engine/src/harmony/transcribeHarmony.ts calls."""

    def __init__(self, network: TranscriberNetwork) -> None:
        super().__init__()
        self.network = network

    def forward(self, levels: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        chords, notes, key, _ = (item[0] for item in self.network(levels[None].float()))
        probabilities = torch.cat((chords.softmax(dim=1)[:, :-1], notes.sigmoid().flatten(1)), 1)
        activations = (255 * probabilities).to(torch.uint8)
        return activations, chords.log_softmax(dim=1), key.log_softmax(dim=0)


def _normalise_levels(levels: Tensor) -> Tensor:
    """Return compressed magnitudes and spectral contrast, both independent of gain."""
    frame_maxima = levels.amax(dim=2)[:, None].clamp(min=_MIN_REFERENCE_LEVEL)
    reference = functional.max_pool1d(
        frame_maxima, 2 * _REFERENCE_RADIUS_FRAMES + 1, 1, _REFERENCE_RADIUS_FRAMES
    )
    decibels = (levels - reference.transpose(1, 2)).clamp(min=-_DYNAMIC_RANGE) / 2
    root_magnitudes = torch.exp(decibels * (math.log(10) / 40))
    contrast = functional.relu(decibels - decibels @ _SMOOTHING)
    return torch.cat((4 * root_magnitudes - 1, contrast / 4 - 0.6), dim=2)


def _list_classes(logits: Tensor) -> Tensor:
    """Turn three channels per root into 12 major, 12 minor and one "none" class."""
    major, minor, none = logits.unbind(dim=2)
    return torch.cat((major, minor, none.mean(dim=2, keepdim=True)), dim=2)
