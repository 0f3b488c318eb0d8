"""Random numbers, colours and drawing shared by the scene generator. Images are RGB, one byte a channel."""
import colorsys
import random
from random import choice, randint, uniform

import cv2
import numpy as np


def chance(probability):
    return random.random() < probability


def log_uniform(low, high):
    return float(np.exp(uniform(np.log(low), np.log(high))))


def hsv(hue, saturation, value):
    return np.array(colorsys.hsv_to_rgb(hue % 1, saturation, value)) * 255


def any_colour():
    return hsv(uniform(0, 1), uniform(0, 1) ** 1.5, uniform(0.05, 1))


def dark_colour():
    return hsv(uniform(0, 1), uniform(0, 0.6) ** 2, uniform(0.02, 0.25))


def pale_colour():
    return hsv(uniform(0, 1), uniform(0.02, 0.3), uniform(0.75, 1))


def skin_colour():
    return hsv(uniform(0.01, 0.08), uniform(0.2, 0.55), uniform(0.35, 0.95))


def filled(width, height, colour):
    image = np.empty((height, width, 3), np.uint8)
    return cv2.rectangle(image, (0, 0), (width, height), tuple(map(float, colour)), -1)


def noise(width, height, across, down=None):
    """Smooth noise of about unit spread, with the given number of bumps each way."""
    grid = np.random.randn(int(down or across) + 1, int(across) + 1).astype(np.float32)
    return cv2.resize(grid, (width, height), interpolation=cv2.INTER_CUBIC)


def fractal(width, height, across, down=None, octaves=5):
    roughness = uniform(0.4, 0.8)
    layers = (
        noise(width, height, min(width, across * 2**i), min(height, (down or across) * 2**i)) * roughness**i
        for i in range(octaves)
    )
    return sum(layers) * 0.7


def lit(image, light):
    gain = cv2.resize(cv2.convertScaleAbs(np.maximum(light, 0), alpha=160), image.shape[1::-1])
    return cv2.multiply(image, cv2.cvtColor(gain, cv2.COLOR_GRAY2RGB), scale=1 / 160)


def tinted(image, exposure, cast):
    return cv2.transform(image, np.diag(exposure * (1 + np.random.randn(3) * cast)))


def mix(under, over, amount):
    amount = np.clip(amount, 0, 1).astype(np.float32)
    return cv2.blendLinear(over, under, amount, 1 - amount)


def polygon(image, points, colour):
    cv2.fillPoly(image, [np.int32(np.array(points) * 16)], tuple(map(float, colour)), cv2.LINE_AA, 4)


def stroke(image, points, colour, thickness=1):
    points = [np.int32(np.array(points) * 16)]
    cv2.polylines(image, points, False, tuple(map(float, colour)), max(1, int(thickness)), cv2.LINE_AA, 4)


def box(image, x, y, width, height, colour, thickness=-1):
    cv2.rectangle(image, (int(x), int(y)), (int(x + width), int(y + height)), tuple(map(float, colour)), thickness)


def oval(image, centre, radii, colour, angle=0):
    centre, radii = tuple(map(int, centre)), tuple(map(int, radii))
    cv2.ellipse(image, centre, radii, angle, 0, 360, tuple(map(float, colour)), -1, cv2.LINE_AA)


def heading(angle):
    return np.array([np.cos(angle), np.sin(angle)])


def corners_of(width, height):
    return np.float32([[0, 0], [width, 0], [width, height], [0, height]])


def turned(points, angle):
    return np.array(points) @ np.array([heading(angle), heading(angle + np.pi / 2)])


def picture(width, height):
    """Something with a photograph's statistics: overlapping shapes of all sizes, or ragged bands like a landscape."""
    size = 192
    palette = [choice([any_colour, any_colour, dark_colour, pale_colour, skin_colour])() for _ in range(randint(2, 7))]
    image = filled(size, size, palette[0])
    if chance(0.5):
        slope = np.linspace(-2, 2, size, dtype=np.float32)[:, None]
        for colour in palette[1:5]:
            layer = lit(filled(size, size, colour), 1 + fractal(size, size, randint(3, 20), octaves=3) * uniform(0, 0.4))
            ragged = slope + uniform(-1.5, 1.5) + fractal(size, size, 2, octaves=4) * uniform(0.1, 1.5)
            image = mix(image, layer, ragged * log_uniform(1, 30))
        while chance(0.5):
            # Clouds, snow and water are pale, but they are not paper.
            patch = noise(size, size, randint(1, 5), randint(1, 5)) + fractal(size, size, 8, octaves=3) * uniform(0.05, 0.5)
            image = mix(image, filled(size, size, pale_colour()), (patch - uniform(0.5, 1.2)) * log_uniform(2, 15))
    else:
        for radius in sorted((log_uniform(2, 70) for _ in range(randint(8, 90))), reverse=True):
            centre, colour = np.random.rand(2) * size, choice(palette) * uniform(0.5, 1.2)
            if chance(0.5):
                oval(image, centre, (radius, radius * uniform(0.2, 1)), colour, uniform(0, 180))
            else:
                polygon(image, centre + np.random.randn(randint(3, 5), 2) * radius * 0.7, colour)
        image = lit(image, 1 + fractal(size, size, 3, octaves=4) * uniform(0.05, 0.3))
    if chance(0.15):
        image = cv2.cvtColor(cv2.cvtColor(image, cv2.COLOR_RGB2GRAY), cv2.COLOR_GRAY2RGB)
    return cv2.resize(image, (max(1, int(width)), max(1, int(height))))


class Pool:
    """Reuses things that are slow to make, and replaces one every few draws."""

    def __init__(self, make, reuse, size=60):
        self.make, self.reuse, self.size, self.items = make, reuse, size, []

    def draw(self):
        if len(self.items) < 5 or chance(1 / self.reuse):
            self.items = [*self.items[-self.size :], self.make()]
        return choice(self.items)
