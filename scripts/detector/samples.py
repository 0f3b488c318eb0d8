"""Writes training samples cut from generated scenes: python samples.py FOLDER FIRST_SEED SHARDS"""
import random
import sys
from pathlib import Path
from random import choice, uniform

import cv2
import numpy as np
from paint import chance, corners_of
from scenes import any_scene

# These agree with outline.ts, edges.ts and patch.ts in src/services/scanner/detect.
THUMBNAIL, ROWS, COLUMNS, WIDE, NARROW = 128, 48, 16, 0.18, 0.06
STAGGER = np.array([0, 4, 2, 6, 1, 5, 3, 7]) / 8 + 1 / 16
SCENES_PER_SHARD = 1000

ALONG = (np.arange(COLUMNS * len(STAGGER)) + 0.5) / (COLUMNS * len(STAGGER))
ACROSS = (np.arange(ROWS)[:, None] + np.tile(STAGGER, COLUMNS)) / ROWS * 2 - 1


def thumbnail(scene):
    if chance(0.3):
        return cv2.resize(scene, (THUMBNAIL, THUMBNAIL), interpolation=cv2.INTER_AREA)
    return cv2.resize(cv2.resize(scene, None, fx=0.5, fy=0.5), (THUMBNAIL, THUMBNAIL))


def page_mask(scene, quad, flat):
    mask = np.full((256, 256), 255 * flat, np.uint8)
    if quad is not None:
        cv2.fillPoly(mask, [np.int32((quad / scene.shape[1::-1] * 256 - 0.5) * 16)], 255, cv2.LINE_8, 4)
    return cv2.resize(mask, (THUMBNAIL // 2, THUMBNAIL // 2), interpolation=cv2.INTER_AREA)


def strip(scene, quad, side, reach):
    """A band along a wrong guess at one side, outside at the top, and the row of the true edge in each column or -1."""
    first, second = quad[side], quad[(side + 1) % 4]
    reach *= np.sqrt(cv2.contourArea(quad)) * uniform(0.8, 1.25)
    error = reach * choice([0.08, 0.2, 0.4])
    shift = np.random.randn(2) * error
    start, end = (corner + shift + np.random.randn(2) * error * 0.6 for corner in (first, second))
    direction = end - start
    inward = np.array([-direction[1], direction[0]]) / np.linalg.norm(direction) * reach
    x, y = (np.float32(start[axis] + ALONG * direction[axis] + ACROSS * inward[axis] - 0.5) for axis in (0, 1))
    taps = cv2.remap(scene, x, y, choice([cv2.INTER_NEAREST, cv2.INTER_LINEAR]), borderMode=cv2.BORDER_REPLICATE)
    centres = start + (np.arange(COLUMNS)[:, None] + 0.5) / COLUMNS * direction
    normal = np.array([first[1] - second[1], second[0] - first[0]])
    across = (first - centres) @ normal / (inward @ normal)
    edge = centres + across[:, None] * inward
    seen = (np.abs(across) < 0.97) & (edge > 0.5).all(1) & (edge < np.array(scene.shape[1::-1]) - 0.5).all(1)
    return cv2.resize(taps, (COLUMNS, ROWS), interpolation=cv2.INTER_AREA), np.where(seen, (across + 1) / 2 * ROWS, -1)


def write_shard(folder, seed):
    random.seed(seed)
    np.random.seed(seed)
    outlines, edges = [], []
    for _ in range(SCENES_PER_SHARD):
        scene, quad, flat = any_scene()
        outlines.append((thumbnail(scene), page_mask(scene, quad, flat), quad is not None))
        if quad is not None:
            edges += [strip(scene, quad, side, reach) for side in range(4) for reach in (WIDE, WIDE, WIDE, NARROW, NARROW)]
        elif flat:
            frame = corners_of(*scene.shape[1::-1])
            edges += [strip(scene, frame, side, reach) for side in range(4) for reach in (WIDE, NARROW)]
    for name, samples in (("outline", outlines), ("edge", edges)):
        np.savez(folder / f"{name}-{seed}.npz", *(np.array(field) for field in zip(*samples)))


if __name__ == "__main__":
    cv2.setNumThreads(1)
    folder, first_seed, shards = Path(sys.argv[1]), int(sys.argv[2]), int(sys.argv[3])
    folder.mkdir(parents=True, exist_ok=True)
    for seed in range(first_seed, first_seed + shards):
        write_shard(folder, seed)
