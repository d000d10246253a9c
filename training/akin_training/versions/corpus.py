"""The corpus of recordings, generated in seeded shards and cached."""

import logging
import math
from collections.abc import Callable
from random import Random

import numpy as np

from akin_training.paths import CACHE_DIRECTORY
from akin_training.versions.arrangement import arrange_work
from akin_training.versions.recording import Recording, record_atonal_audio, record_version
from akin_training.versions.work import compose_work

_DIRECTORY = CACHE_DIRECTORY / "versions"
_SHARD_SIZE = 500
_VERSION_SHARD_COUNT = 24
_ATONAL_SHARD_COUNT = 2

logger = logging.getLogger(__name__)


def load_corpus() -> Recording:
    """Return all recordings, stacked along a new first axis.

    Recordings `2 * i` and `2 * i + 1` are the versions of work `i`. Atonal audio follows them.
    """
    shards = [
        *(_load_shard("works", seed, _record_works) for seed in range(_VERSION_SHARD_COUNT)),
        *(_load_shard("atonal", seed, _record_atonal_shard) for seed in range(_ATONAL_SHARD_COUNT)),
    ]
    return Recording(*map(np.concatenate, zip(*shards, strict=True)))


def _record_works(seed: int) -> list[Recording]:
    note_rng, audio_rng = Random(seed), np.random.default_rng(seed)
    recordings = []
    for _ in range(_SHARD_SIZE // 2):
        work = compose_work(note_rng)
        for duration_ratio in (1, math.exp(min(0.6, note_rng.expovariate(7)))):
            arrangement = arrange_work(work, duration_ratio, note_rng)
            recordings.append(record_version(work, arrangement, audio_rng))
    return recordings


def _record_atonal_shard(seed: int) -> list[Recording]:
    rng = np.random.default_rng(seed)
    return [record_atonal_audio(rng) for _ in range(_SHARD_SIZE)]


def _load_shard(name: str, seed: int, record_shard: Callable[[int], list[Recording]]) -> Recording:
    path = _DIRECTORY / f"{name}_{seed}.npz"
    if not path.exists():
        _DIRECTORY.mkdir(parents=True, exist_ok=True)
        np.savez(path, *map(np.stack, zip(*record_shard(seed), strict=True)))
        logger.info("recorded %s", path.name)
    with np.load(path) as arrays:
        return Recording(*arrays.values())
