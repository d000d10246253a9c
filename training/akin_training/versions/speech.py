"""Nonsense sentences, spoken by eSpeak NG."""

import io
import subprocess
from random import Random

import numpy as np
import soundfile

from akin_training.audio import Audio

_LANGUAGES = ("en", "en-us", "de", "fr", "es", "it", "pt", "nl", "sv", "fi", "pl", "tr", "hu", "id")
_VARIANTS = (*(f"m{n}" for n in range(1, 8)), *(f"f{n}" for n in range(1, 6)), "klatt", "klatt2")
_CONSONANTS = "bdfghklllmmnnnprrsstttvw"
_VOWELS = "aaeeiou"
_WORD_COUNT = 70


def synthesise_speech(rng: Random) -> Audio:
    """Return a random voice at any level. eSpeak NG's sample rate equals `SAMPLE_RATE_HZ`."""
    pause_probability = rng.uniform(0.02, 0.25)
    text = " ".join(
        _draw_word(rng) + (rng.choice(",,...?!") if rng.random() < pause_probability else "")
        for _ in range(_WORD_COUNT)
    )
    voice = f"{rng.choice(_LANGUAGES)}+{rng.choice(_VARIANTS)}"
    words_per_minute, pitch = round(rng.triangular(80, 220, 110)), rng.randint(15, 95)
    command = ["espeak-ng", "--stdout", f"-v{voice}", f"-s{words_per_minute}", f"-p{pitch}", text]
    wav = subprocess.run(command, capture_output=True, check=True).stdout
    return np.asarray(soundfile.read(io.BytesIO(wav), dtype="float32")[0])


def _draw_word(rng: Random) -> str:
    syllables = [rng.choice(_CONSONANTS) + rng.choice(_VOWELS) for _ in range(rng.randint(1, 3))]
    return "".join(syllables).capitalize() + rng.choice(("", rng.choice(_CONSONANTS)))
