"""The cover-song model."""
