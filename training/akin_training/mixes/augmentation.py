"""Augmentation of the engine's log-compressed spectrograms."""

import torch
from torch.nn import functional

_BAND_KNOT_COUNT = 9


def equalise_spectrograms(spectrograms: torch.Tensor, time_knot_count: int = 1) -> torch.Tensor:
    """Apply a random smooth frequency response to each item of `[batch, frame, band]`.

    The response passes through `time_knot_count` settings.
    """
    batch_size, frame_count, band_count = spectrograms.shape
    knots = (
        0.4 * torch.randn(batch_size, 1, 1, 1)
        + 0.25 * torch.randn(batch_size, 1, 1, _BAND_KNOT_COUNT)
        + 0.25 * torch.randn(batch_size, 1, time_knot_count, _BAND_KNOT_COUNT)
    )
    log_gains = functional.interpolate(knots, (frame_count, band_count), mode="bilinear")
    return torch.log((spectrograms.exp() - 1) * log_gains.squeeze(1).exp() + 1)
