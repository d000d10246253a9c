"""Labelled full mixes, on which the rhythm and instrument models train."""
