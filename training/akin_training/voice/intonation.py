"""The pitch curve of a singer: glides, scoops, vibrato, drift and jitter."""

from collections.abc import Sequence

import numpy as np
from scipy.signal import bilinear, lfilter

from akin_training.songs.song import Note
from akin_training.voice.curves import (
    BLOCK_RATE_HZ,
    Curve,
    draw_fluctuation,
    get_blocks,
    smooth_curve,
)

_PITCH_CORRECTION_PROBABILITY = 0.1
_OPERATIC_PROBABILITY = 0.08


def draw_pitch_curve(notes: Sequence[Note], block_count: int, rng: np.random.Generator) -> Curve:
    """Return the fractional MIDI pitch of every block, rests included."""
    is_corrected = rng.random() < _PITCH_CORRECTION_PROBABILITY
    deviation_scale = rng.uniform(0.1, 0.3) if is_corrected else rng.uniform(0.4, 1.4)
    targets = _draw_targets(notes, block_count, deviation_scale, rng)
    fluctuations = [
        depth * draw_fluctuation(block_count, rate_hz, rng)
        for rate_hz, depth in ((3, 0.13), (14, 0.09), (70, 0.07))
    ]
    vibrato = _draw_vibrato(notes, block_count, rng)
    return np.asarray(
        _add_glides(targets, rng)
        + deviation_scale * np.sum(fluctuations, axis=0)
        + min(1, 2 * deviation_scale) * vibrato
    )


def _draw_targets(
    notes: Sequence[Note], block_count: int, deviation_scale: float, rng: np.random.Generator
) -> Curve:
    targets = np.full(block_count, float(notes[0].pitch))
    previous_end_s = 0.0
    for note in notes:
        duration_s = note.end_s - note.start_s
        approach_s = (previous_end_s + note.start_s) / 2
        pitch = note.pitch + rng.normal(0, 0.22 * deviation_scale)
        targets[get_blocks(approach_s, note.end_s).start :] = pitch
        sustain = targets[get_blocks(note.start_s, note.end_s)]
        sustain += np.linspace(-1, 1, len(sustain)) * rng.laplace(0, 0.2 * deviation_scale)
        if rng.random() < 0.5 * deviation_scale:
            scoop_end_s = note.start_s + min(rng.uniform(0.03, 0.14), duration_s / 2)
            targets[get_blocks(approach_s, scoop_end_s)] += rng.normal(-1.4, 1.3)
        if rng.random() < 0.3 * deviation_scale:
            fall_start_s = note.end_s - min(rng.uniform(0.02, 0.1), duration_s / 3)
            targets[get_blocks(fall_start_s, note.end_s).start :] += rng.normal(-1.5, 1.5)
        if duration_s > 0.4 and rng.random() < 0.2:
            ornament_s = rng.uniform(note.start_s, note.end_s - 0.15)
            targets[get_blocks(ornament_s, ornament_s + 0.12)] += rng.choice((-2, -1, 1, 2))
        previous_end_s = note.end_s
    return targets


def _add_glides(targets: Curve, rng: np.random.Generator) -> Curve:
    """Follow `targets` with an underdamped second-order system, and remove its delay."""
    angular_frequency = rng.uniform(28, 85)
    damping = rng.uniform(0.5, 0.95)
    coefficients = bilinear(
        [angular_frequency**2],
        [1, 2 * damping * angular_frequency, angular_frequency**2],
        BLOCK_RATE_HZ,
    )
    delay_blocks = round(2 * damping / angular_frequency * BLOCK_RATE_HZ)
    offsets = np.pad(targets - targets[0], (0, delay_blocks), mode="edge")
    return np.asarray(targets[0] + lfilter(*coefficients, offsets)[delay_blocks:])


def _draw_vibrato(notes: Sequence[Note], block_count: int, rng: np.random.Generator) -> Curve:
    is_operatic = rng.random() < _OPERATIC_PROBABILITY
    depth_semitones = rng.uniform(0.6, 1.6) if is_operatic else 0.8 * rng.random() ** 2
    depths = np.zeros(block_count)
    for note in notes:
        delay_s = 0 if is_operatic else rng.uniform(0.1, 0.45)
        depths[get_blocks(note.start_s + delay_s, note.end_s)] = rng.uniform(0.5, 1.2)
    rates_hz = rng.uniform(4.5, 6.8) + 0.35 * draw_fluctuation(block_count, 2, rng)
    oscillation = np.sin(2 * np.pi * np.cumsum(rates_hz) / BLOCK_RATE_HZ)
    return np.asarray(depth_semitones * smooth_curve(depths, 0.05) * oscillation)
