"""Generated works, each recorded in two versions, for the harmony and other-version models."""
