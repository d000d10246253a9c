name: akin-training
channels:
  - conda-forge
dependencies:
  - python=3.12
  - pytorch-cpu=2.10
  - numpy=2.5
  - scipy=1.18
  - numba=0.68
  - onnx=1.21
  - onnxruntime=1.24
  - pysoundfile=0.14
  - soxr-python=1.1
  - ruff=0.16
  - mypy=1.20
