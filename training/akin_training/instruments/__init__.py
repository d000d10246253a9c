"""The model that recognises instrument families."""
