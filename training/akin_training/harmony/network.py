"""The transcriber: from the tuned spectrum to chords, key and note activations."""

import math

import torch
from torch import Tensor, nn
from torch.nn import functional

from akin_training.harmony.layers import PitchConvolution, ResidualBlock, create_frame_norm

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
_NOTE_OFFSETS = _BINS[:, None] + 3 * torch.arange(12 * _NOTE_OCTAVE_COUNT).flip(0)
_SMOOTHING = functional.normalize(
    ((_BINS[:, None] - _BINS).abs() <= _CONTRAST_RADIUS_BINS).float(), p=1, dim=0
)


class TranscriberNetwork(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.note_layer = PitchConvolution(2, _NOTE_CHANNEL_COUNT, _NOTE_OFFSETS)
        self.trunk = nn.Sequential(
            nn.Linear(_NOTE_OCTAVE_COUNT * _NOTE_CHANNEL_COUNT, _CHANNEL_COUNT),
            *(ResidualBlock(_CHANNEL_COUNT, dilation) for dilation in _DILATIONS),
            create_frame_norm(_CHANNEL_COUNT),
        )
        self.frame_head = nn.Linear(_CHANNEL_COUNT, 6)
        self.key_evidence = nn.Sequential(nn.Linear(_CHANNEL_COUNT, _CHANNEL_COUNT), nn.ReLU())
        self.key_head = nn.Sequential(
            PitchConvolution(_CHANNEL_COUNT, 16), nn.ReLU(), nn.Linear(16, 3)
        )

    def forward(self, levels: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        """Map `[batch, frame, bin]` to the logits of chords, of notes and of the key.

        The shapes are `[batch, frame, 25]`, `[batch, frame, 12, 3]` and `[batch, 25]`.
        """
        notes = functional.relu(self.note_layer(_normalise_levels(levels)))
        octaves = notes.reshape(*notes.shape[:2], _NOTE_OCTAVE_COUNT, 12, _NOTE_CHANNEL_COUNT)
        features = self.trunk(octaves.transpose(2, 3).flatten(3))
        chord_logits, note_logits = self.frame_head(features).float().split(3, dim=3)
        key_logits = self.key_head(self.key_evidence(features).mean(dim=1, keepdim=True)).float()
        return _list_classes(chord_logits), note_logits, _list_classes(key_logits)[:, 0]


class TranscriberModel(nn.Module):
    """The interface that engine/src/harmony/transcribe.ts calls."""

    def __init__(self, network: TranscriberNetwork) -> None:
        super().__init__()
        self.network = network

    def forward(self, levels: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        chord_logits, note_logits, key_logits = (
            item[0] for item in self.network(levels[None].float())
        )
        triads = chord_logits.softmax(dim=1)[:, :-1]
        notes = note_logits.sigmoid().transpose(1, 2).flatten(1)
        activations = (255 * torch.cat((triads, notes), dim=1)).to(torch.uint8)
        return activations, chord_logits.log_softmax(dim=1), key_logits.log_softmax(dim=0)


def _normalise_levels(levels: Tensor) -> Tensor:
    """Return compressed magnitudes and spectral contrast, both independent of gain."""
    frame_maxima = levels.amax(dim=2)[:, None].clamp(min=_MIN_REFERENCE_LEVEL)
    reference = functional.max_pool1d(
        frame_maxima, 2 * _REFERENCE_RADIUS_FRAMES + 1, 1, _REFERENCE_RADIUS_FRAMES
    )
    decibels = (levels - reference.transpose(1, 2)).clamp(min=-_DYNAMIC_RANGE) / 2
    root_magnitudes = torch.exp(decibels * (math.log(10) / 40))
    contrast = functional.relu(decibels - decibels @ _SMOOTHING)
    return torch.stack((4 * root_magnitudes - 1, contrast / 4 - 0.6), dim=3)


def _list_classes(logits: Tensor) -> Tensor:
    """Turn three channels per root into 12 major, 12 minor and one "none" class."""
    major, minor, none = logits.unbind(dim=3)
    return torch.cat((major, minor, none.mean(dim=2, keepdim=True)), dim=2)
