"""Runs the engine's ONNX graphs, so that training and the app compute the same features."""

import math
from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache
from typing import Any

import numpy as np
from numpy.typing import NDArray
from onnxruntime import InferenceSession, SessionOptions

from akin_training.audio import Samples
from akin_training.paths import MODEL_DIRECTORY

type TensorMap = Mapping[str, NDArray[Any]]


@dataclass(frozen=True)
class Framing:
    """The `Framing` of engine/src/signal/framing.ts."""

    window_size_samples: int
    hop_size_samples: int
    chunk_frame_count: int
    margin_frame_count: int

    @property
    def padded_frame_count(self) -> int:
        return self.chunk_frame_count + 2 * self.margin_frame_count

    @property
    def chunk_sample_count(self) -> int:
        return (self.padded_frame_count - 1) * self.hop_size_samples + self.window_size_samples


@cache
def _load_session(model_name: str) -> InferenceSession:
    options = SessionOptions()
    options.intra_op_num_threads = 1
    return InferenceSession(MODEL_DIRECTORY / f"{model_name}.onnx", options)


def run_model(model_name: str, inputs: TensorMap) -> TensorMap:
    """Run `engine/models/<model_name>.onnx` once."""
    session = _load_session(model_name)
    names = [output.name for output in session.get_outputs()]
    return dict(zip(names, session.run(names, inputs), strict=True))


def map_chunks(
    model_name: str, samples: Samples, framing: Framing, other_inputs: TensorMap | None = None
) -> TensorMap:
    """Run a graph on chunks of `samples` and join its outputs along time, as `mapChunks` does."""
    hop_size = framing.hop_size_samples
    frame_count = math.ceil(len(samples) / hop_size)
    leading_count = framing.margin_frame_count * hop_size + framing.window_size_samples // 2
    padded = np.pad(samples, (leading_count, framing.chunk_sample_count))
    pieces: dict[str, list[NDArray[Any]]] = {}

    for frame_index in range(0, frame_count, framing.chunk_frame_count):
        chunk = padded[frame_index * hop_size :][: framing.chunk_sample_count]
        outputs = run_model(model_name, {"samples": chunk, **(other_inputs or {})})
        kept_frame_count = min(framing.chunk_frame_count, frame_count - frame_index)
        for name, output in outputs.items():
            frames_per_row = framing.padded_frame_count // len(output)
            first_row = framing.margin_frame_count // frames_per_row
            row_count = math.ceil(kept_frame_count / frames_per_row)
            pieces.setdefault(name, []).append(output[first_row : first_row + row_count])
    return {name: np.concatenate(rows) for name, rows in pieces.items()}
