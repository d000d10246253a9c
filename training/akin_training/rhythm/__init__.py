"""The model that detects drum strokes, note onsets, beats and downbeats."""
