"""The lead-melody model."""
