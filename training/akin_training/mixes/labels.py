"""Frame-level labels of a mix."""

from collections.abc import Iterable

import numpy as np
from numpy.typing import NDArray

from akin_training.audio import SAMPLE_RATE_HZ
from akin_training.mixes.mix import MIX_SIZE_SAMPLES, Mix
from akin_training.songs import drum_parts
from akin_training.songs.song import Song

# In the order of the engine's `EVENT_NAMES` and `INSTRUMENTS`.
EVENT_NAMES = ("kick", "snare", "hiHat", "bassNote", "note", "beat", "downbeat")
INSTRUMENTS = ("voice", "drums", "bass", "guitar", "piano", "strings", "winds", "synth")

_DRUM_KEYS = {
    "kick": drum_parts.KICKS,
    "snare": (*drum_parts.SNARES, drum_parts.SIDE_STICK, drum_parts.CLAP),
    "hiHat": (drum_parts.CLOSED_HI_HAT, drum_parts.PEDAL_HI_HAT, drum_parts.OPEN_HI_HAT),
}


def label_events(mix: Mix, hop_size_samples: int) -> NDArray[np.float32]:
    """Return `[event, frame]`: 1 within half a frame of an event, falling to 0 at one frame."""
    frame_count = MIX_SIZE_SAMPLES // hop_size_samples
    times_s = _list_event_times(mix)
    labels = np.zeros((len(EVENT_NAMES), frame_count), dtype=np.float32)
    for row, name in zip(labels, EVENT_NAMES, strict=True):
        frames = np.array(times_s[name]) * SAMPLE_RATE_HZ / hop_size_samples / mix.speed_ratio
        for rounded in (np.floor(frames), np.ceil(frames)):
            values = np.minimum(1, 2 - 2 * np.abs(frames - rounded))
            is_inside = rounded < frame_count
            np.maximum.at(row, rounded[is_inside].astype(int), values[is_inside])
    return labels


def measure_instrument_powers(mix: Mix, hop_size_samples: int) -> NDArray[np.float32]:
    """Return `[instrument, frame]`, relative to the mean power of the mix."""
    boundaries = np.arange(0, MIX_SIZE_SAMPLES + 1, hop_size_samples) * mix.speed_ratio
    powers = np.zeros((len(INSTRUMENTS), len(boundaries) - 1), dtype=np.float32)
    total_power = 1e-9
    for part, audio in mix.stems:
        power = np.add.reduceat(audio**2, boundaries.astype(int))[:-1]
        total_power += power.mean()
        if part.family in INSTRUMENTS:
            powers[INSTRUMENTS.index(part.family)] += power
    return powers / np.float32(total_power)


def _list_event_times(mix: Mix) -> dict[str, list[float]]:
    times_s: dict[str, list[float]] = {name: [] for name in EVENT_NAMES}
    for part, _ in mix.stems:
        if part.is_pitched:
            name = "bassNote" if part.role == "bass" else "note"
            times_s[name] += [note.start_s for note in part.notes]
        else:
            for name, keys in _DRUM_KEYS.items():
                times_s[name] += [note.start_s for note in part.notes if note.pitch in keys]
    if mix.song:
        times_s["beat"] = list(_get_counted_beats(mix.song))
        times_s["downbeat"] = times_s["beat"][:: mix.song.beats_per_bar]
    return times_s


def _get_counted_beats(song: Song) -> Iterable[float]:
    """Reggae is composed in half time, but counted with the chords on beats 2 and 4."""
    indices = np.arange(len(song.beat_times_s))
    step = 0.5 if song.style_name == "reggae" else 1
    return np.interp(np.arange(0, indices[-1], step), indices, song.beat_times_s)
