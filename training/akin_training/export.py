"""Exports a trained model to the engine, with a fixture of its PyTorch outputs."""

import json
import math
from collections.abc import Mapping, Sequence

import torch

from akin_training.paths import FIXTURE_DIRECTORY, MODEL_DIRECTORY

_OPSET_VERSION = 17
_FIXTURE_VALUE_COUNT = 32
_INPUT_MODULUS = 1009


def export_model(
    model: torch.nn.Module,
    model_name: str,
    input_shapes: Mapping[str, Sequence[int]],
    output_names: Sequence[str],
    dynamic_axes: Mapping[str, Mapping[int, str]] | None = None,
    input_type: torch.dtype = torch.float32,
) -> None:
    """Write `engine/models/<model_name>.onnx` and `training/fixtures/<model_name>.json`.

    `input_shapes` names the arguments of `model.forward` in order.
    `input_type` is float32, int8 or uint8.
    """
    model.eval()
    inputs = tuple(_create_fixture_input(shape, input_type) for shape in input_shapes.values())
    torch.onnx.export(
        model,
        inputs,
        MODEL_DIRECTORY / f"{model_name}.onnx",
        input_names=list(input_shapes),
        output_names=output_names,
        dynamic_axes=dynamic_axes,
        opset_version=_OPSET_VERSION,
        dynamo=False,
    )
    with torch.no_grad():
        result = model(*inputs)
    outputs = result if isinstance(result, tuple) else (result,)
    fixture = {
        "inputType": str(input_type).removeprefix("torch."),
        "inputDims": input_shapes,
        "outputs": dict(zip(output_names, map(_sample_output, outputs), strict=True)),
    }
    (FIXTURE_DIRECTORY / f"{model_name}.json").write_text(json.dumps(fixture))


def _create_fixture_input(shape: Sequence[int], input_type: torch.dtype) -> torch.Tensor:
    """Return scaled quadratic residues, which trainedModels.test.ts also computes."""
    residues = torch.arange(math.prod(shape)).reshape(*shape).square() % _INPUT_MODULUS
    if input_type == torch.int8:
        return (residues % 128 - 96).to(input_type)
    if input_type == torch.uint8:
        return (residues % 128).to(input_type)
    return residues / _INPUT_MODULUS


def _sample_output(output: torch.Tensor) -> dict[str, object]:
    indices = torch.linspace(0, output.numel() - 1, _FIXTURE_VALUE_COUNT).long()
    return {
        "dims": list(output.shape),
        "indices": indices.tolist(),
        "values": [round(value, 6) for value in output.flatten()[indices].tolist()],
    }
