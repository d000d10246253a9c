"""Trains the ONNX models of the Akin engine."""
