"""Muon (Jordan et al., 2024), which needs fewer steps than AdamW on small networks."""

from collections.abc import Sequence

import torch
from torch.optim.lr_scheduler import LRScheduler, OneCycleLR


def create_muon_schedules(
    model: torch.nn.Module, step_count: int, learning_rate: float, weight_decay: float
) -> list[LRScheduler]:
    """Return one-cycle schedules of Muon for the hidden weights and of AdamW for the rest.

    A parameter with `head` or `embedding` in its name is not a hidden weight.
    """
    hidden_weights, other_parameters = [], []
    for name, parameter in model.named_parameters():
        if parameter.ndim > 1 and "head" not in name and "embedding" not in name:
            hidden_weights.append(parameter)
        else:
            other_parameters.append(parameter)
    optimisers = (
        _create_muon(hidden_weights, weight_decay),
        torch.optim.AdamW(other_parameters, betas=(0.9, 0.99), fused=True),
    )
    return [
        OneCycleLR(
            optimiser,
            learning_rate,
            total_steps=step_count,
            pct_start=0.03,
            anneal_strategy="linear",
            cycle_momentum=False,
        )
        for optimiser in optimisers
    ]


def _create_muon(weights: Sequence[torch.Tensor], weight_decay: float) -> torch.optim.Muon:
    """PyTorch's Muon accepts only matrices, so it updates a flattened view of each weight."""
    matrices = [weight.detach().view(len(weight), -1) for weight in weights]

    def flatten_gradients(*_: object) -> None:
        for matrix, weight in zip(matrices, weights, strict=True):
            matrix.grad = None if weight.grad is None else weight.grad.flatten(1)

    optimiser = torch.optim.Muon(
        matrices, weight_decay=weight_decay, momentum=0.9, adjust_lr_fn="match_rms_adamw"
    )
    optimiser.register_step_pre_hook(flatten_gradients)
    return optimiser
