"""The song corpus, whose stems are rendered once and cached."""

import logging
from random import Random

import numpy as np

from akin_training.audio import Audio, convert_decibels, normalise_rms, prepare_samples
from akin_training.effects import apply_equaliser
from akin_training.paths import CACHE_DIRECTORY
from akin_training.songs.compose import compose_song
from akin_training.songs.render import SOUNDFONT_NAMES, render_part
from akin_training.songs.song import SONG_DURATION_S, Part, Role, Song

SONG_COUNT = 640

type Stem = tuple[Part, Audio]

_STEM_DIRECTORY = CACHE_DIRECTORY / "songs"
_STEM_PATHS = [_STEM_DIRECTORY / f"{index}.npy" for index in range(SONG_COUNT)]
_SOUNDFONT_WEIGHTS = (0.4, 0.35, 0.25)
_LEVEL_RANGES_DB: dict[Role, tuple[float, float]] = {
    "drums": (-9, 3),
    "percussion": (-22, -8),
    "bass": (-7, 3),
    "chords": (-9, 1),
    "lead": (-5, 4),
}

logger = logging.getLogger(__name__)


def render_corpus() -> None:
    """Render every song, unless the cache is complete. Call it before `load_song`."""
    if _STEM_PATHS[-1].exists():
        return
    _STEM_DIRECTORY.mkdir(parents=True, exist_ok=True)
    rng = Random(0)
    for index, path in enumerate(_STEM_PATHS):
        stems = [
            render_part(part, rng.choices(SOUNDFONT_NAMES, _SOUNDFONT_WEIGHTS)[0], SONG_DURATION_S)
            for part in compose_song(index).parts
        ]
        np.save(path, np.stack([prepare_samples(stem) for stem in stems]))
        logger.info("rendered song %d of %d", index + 1, SONG_COUNT)


def load_song(index: int) -> tuple[Song, list[Stem]]:
    """Return a song and the dry audio of each part, at `SAMPLE_RATE_HZ` with an RMS of 1."""
    song = compose_song(index)
    stems = [normalise_rms(row.astype(np.float32)) for row in np.load(_STEM_PATHS[index])]
    return song, list(zip(song.parts, stems, strict=True))


def balance_stem(stem: Stem, rng: np.random.Generator) -> Audio:
    """Equalise a stem at random and give it a level that is usual for its role."""
    part, audio = stem
    gain = convert_decibels(rng.uniform(*_LEVEL_RANGES_DB[part.role]))
    return normalise_rms(apply_equaliser(audio, rng)) * np.float32(gain)


def mix_stems(stems: list[Stem], rng: np.random.Generator) -> Audio:
    """Return a dry mix with an RMS of 1, ready for `master_mix`."""
    return normalise_rms(np.sum([balance_stem(stem, rng) for stem in stems], axis=0))
