"""The transcriber of chords, key, bass and lead pitch classes."""
