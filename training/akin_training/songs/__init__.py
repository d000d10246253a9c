"""Procedurally composed songs, rendered to labelled stems."""
