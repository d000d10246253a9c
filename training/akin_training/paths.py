"""Directories that training reads and writes."""

from pathlib import Path

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[2]
MODEL_DIRECTORY = REPOSITORY_DIRECTORY / "engine" / "models"
FIXTURE_DIRECTORY = REPOSITORY_DIRECTORY / "training" / "fixtures"
CACHE_DIRECTORY = REPOSITORY_DIRECTORY / ".cache" / "training"
