"""Seeding and the optimisation loop that all models share."""

import logging
import statistics
import time
from collections.abc import Callable, Sequence

import numpy as np
import torch

_LOG_INTERVAL_STEPS = 100
_MAX_GRADIENT_NORM = 2.0

logger = logging.getLogger(__name__)


def start_run(seed: int) -> np.random.Generator:
    """Enable logging, make PyTorch reproducible and return a generator for the data."""
    logging.basicConfig(level=logging.INFO, format="%(message)s")
    torch.manual_seed(seed)
    # The order of floating-point sums depends on the thread count.
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    return np.random.default_rng(seed)


def run_schedules(
    model: torch.nn.Module,
    compute_batch_loss: Callable[[], torch.Tensor],
    step_count: int,
    schedules: Sequence[torch.optim.lr_scheduler.LRScheduler],
) -> None:
    """Minimise the loss with the optimiser of each schedule, and leave `model` in eval mode."""
    losses = []
    model.train()
    for step in range(1, step_count + 1):
        loss = compute_batch_loss()
        model.zero_grad()
        torch.autograd.backward(loss)
        torch.nn.utils.clip_grad_norm_(model.parameters(), _MAX_GRADIENT_NORM)
        for schedule in schedules:
            schedule.optimizer.step()
            schedule.step()
        losses.append(loss.item())
        if step % _LOG_INTERVAL_STEPS == 0:
            mean_loss = statistics.fmean(losses[-_LOG_INTERVAL_STEPS:])
            logger.info("step %d: loss %.4f, %.0f CPU-s", step, mean_loss, time.process_time())
    model.eval()
