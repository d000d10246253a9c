"""Speech and singing, assembled from the syllables that KLettres recorded in 20 languages."""

from functools import cache
from pathlib import Path
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray
from scipy.signal import correlate, find_peaks
from scipy.signal.windows import tukey

from akin_training.audio import SAMPLE_RATE_HZ, Audio, normalise_rms
from akin_training.effects import filter_audio
from akin_training.mixes.recordings import add_sound, load_recording
from akin_training.songs.song import Note
from akin_training.voice.curves import BLOCK_SIZE_SAMPLES
from akin_training.voice.intonation import draw_pitch_curve

_RECORDING_DIRECTORY = Path("/usr/share/klettres")
_SYLLABLE_COUNT_PER_SPEAKER = 30
_MIN_PERIOD_SAMPLES = SAMPLE_RATE_HZ // 350
_MAX_PERIOD_SAMPLES = SAMPLE_RATE_HZ // 80
_MIN_PITCH_MARK_COUNT = 10


class _Syllable(NamedTuple):
    audio: Audio
    pitch_marks: NDArray[np.intp]
    """One sample index per glottal period."""


def speak_notes(notes: list[Note], sample_count: int, rng: np.random.Generator) -> Audio:
    """Speak one syllable per note at its recorded pitch."""
    audio = np.zeros(sample_count, dtype=np.float32)
    for note, syllable in zip(notes, _draw_syllables(len(notes), rng), strict=True):
        sound = syllable.audio[: round((note.end_s - note.start_s + 0.04) * SAMPLE_RATE_HZ)]
        add_sound(audio, sound * tukey(len(sound), 0.3) * rng.uniform(0.5, 1), note.start_s)
    return normalise_rms(audio)


def sing_notes(notes: list[Note], sample_count: int, rng: np.random.Generator) -> Audio:
    """Sing one syllable per note by pitch-synchronous overlap-add."""
    pitches = draw_pitch_curve(notes, sample_count // BLOCK_SIZE_SAMPLES + 1, rng)
    frequencies = np.repeat(440 * 2 ** ((pitches - 69) / 12) / SAMPLE_RATE_HZ, BLOCK_SIZE_SAMPLES)
    audio = np.zeros(sample_count, dtype=np.float32)
    for note, syllable in zip(notes, _draw_syllables(len(notes), rng), strict=True):
        start, end = (round(time * SAMPLE_RATE_HZ) for time in (note.start_s, note.end_s + 0.08))
        if end <= sample_count:
            add_sound(audio, _repitch_syllable(syllable, frequencies[start:end]), note.start_s)
    return normalise_rms(audio)


def _repitch_syllable(syllable: _Syllable, frequencies: NDArray[np.floating]) -> Audio:
    """Stretch `syllable` over `frequencies`, which are in cycles per sample."""
    whole_cycles, phases = np.divmod(np.cumsum(frequencies), 1)
    cycles = whole_cycles.astype(int)
    mark_indices = np.linspace(0, 1, cycles[-1] + 2) ** 0.7 * 0.85 * len(syllable.pitch_marks)
    marks = syllable.pitch_marks[mark_indices.astype(int)]
    ending, starting = (
        np.interp(
            marks[cycles + shift] + (phases - shift) / frequencies,
            np.arange(len(syllable.audio)),
            syllable.audio,
        )
        for shift in (0, 1)
    )
    audio = ending + (starting - ending) * np.sin(np.pi / 2 * phases) ** 2
    return normalise_rms((audio * tukey(len(audio), 0.15)).astype(np.float32))


def _draw_syllables(count: int, rng: np.random.Generator) -> list[_Syllable]:
    speakers = _load_speakers()
    syllables = speakers[rng.integers(len(speakers))]
    return [syllables[index] for index in rng.integers(len(syllables), size=count)]


@cache
def _load_speakers() -> list[list[_Syllable]]:
    speakers = []
    for directory in sorted(_RECORDING_DIRECTORY.iterdir()):
        paths = sorted(directory.rglob("*.ogg"))
        stride = max(1, len(paths) // _SYLLABLE_COUNT_PER_SPEAKER)
        syllables = (_load_syllable(path) for path in paths[::stride])
        speakers.append(
            [item for item in syllables if len(item.pitch_marks) >= _MIN_PITCH_MARK_COUNT]
        )
    return [speaker for speaker in speakers if speaker]


def _load_syllable(path: Path) -> _Syllable:
    recording = filter_audio(load_recording(path), "highpass", 70)
    loud_indices = np.flatnonzero(np.abs(recording) >= 0.2 * np.abs(recording).max())
    audio = normalise_rms(recording[max(0, loud_indices[0] - 500) : loud_indices[-1] + 500])
    smoothed = filter_audio(audio, "lowpass", 900)
    autocorrelation = correlate(smoothed, smoothed)[len(smoothed) - 1 :]
    period = _MIN_PERIOD_SAMPLES + autocorrelation[_MIN_PERIOD_SAMPLES:_MAX_PERIOD_SAMPLES].argmax()
    pitch_marks, _ = find_peaks(smoothed, distance=0.7 * period)
    return _Syllable(audio, pitch_marks)
