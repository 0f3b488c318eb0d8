"""What pages lie on. Each function returns a square texture."""
from random import choice, choices, randint, uniform

import cv2
import numpy as np
from paint import any_colour, box, chance, dark_colour, filled, fractal, hsv, lit, log_uniform, mix, noise, oval, picture, stroke

SIZE = 640
X, Y = np.meshgrid(np.arange(SIZE, dtype=np.float32), np.arange(SIZE, dtype=np.float32))


def surface_colour():
    grey = hsv(uniform(0, 1), uniform(0, 0.12), uniform(0.3, 0.95))
    beige = hsv(uniform(0.03, 0.14), uniform(0.05, 0.45), uniform(0.5, 0.95))
    return choice([grey, grey, beige, dark_colour(), any_colour()])


def flat(colour):
    return filled(SIZE, SIZE, colour)


def plain():
    return lit(flat(surface_colour()), 1 + fractal(SIZE, SIZE, 3, octaves=3) * uniform(0, 0.05))


def speckled():
    grain = noise(SIZE, SIZE, log_uniform(50, 500)) * log_uniform(0.02, 0.35)
    return lit(flat(surface_colour()), 1 + grain + fractal(SIZE, SIZE, 5, octaves=3) * uniform(0, 0.12))


def wood():
    colour = hsv(uniform(0.03, 0.12), uniform(0.1, 0.85), uniform(0.15, 0.95)) if chance(0.8) else surface_colour()
    grain = fractal(SIZE, SIZE, uniform(8, 60), uniform(1, 5), 4)
    rings = np.sin(X * uniform(0.05, 0.5) + noise(SIZE, SIZE, 5, 2) * uniform(2, 12)) * uniform(0, 0.8)
    light = 1 + (grain + rings) * log_uniform(0.015, 0.2)
    if chance(0.4):
        plank = randint(40, 220)
        for left in range(randint(0, plank), SIZE, plank):
            light[:, left : left + plank] = np.roll(light[:, left : left + plank], randint(0, SIZE), 0) * uniform(0.75, 1.2)
            light[:, left : left + randint(1, 5)] *= uniform(0.15, 0.8)
    return lit(flat(colour), light)


def cloth():
    image = flat(surface_colour())
    bend = noise(SIZE, SIZE, 4) * uniform(0, 10)
    if chance(0.45):
        period, sharpness, strength = log_uniform(1, 25), log_uniform(1, 10), uniform(0.2, 1)
        for axis in [X, Y][: randint(1, 2)]:
            stripes = np.clip((np.sin((axis + bend) / period) - uniform(-0.3, 0.8)) * sharpness, 0, 1)
            image = mix(image, flat(choice([any_colour, surface_colour])()), stripes * strength)
    elif chance(0.5):
        for _ in range(randint(1, 3)):
            image = mix(image, flat(any_colour()), (noise(SIZE, SIZE, log_uniform(6, 50)) - uniform(0.3, 1.2)) * 8)
    folds = np.abs(noise(SIZE, SIZE, randint(2, 8), randint(2, 4))) ** 0.6 * uniform(0, 0.4)
    return lit(image, 0.85 + folds + noise(SIZE, SIZE, 300) * uniform(0, 0.12))


def stone():
    image = lit(flat(surface_colour()), 1 + fractal(SIZE, SIZE, 6) * log_uniform(0.02, 0.25))
    field = fractal(SIZE, SIZE, randint(2, 12))
    marks = (1 - np.abs(field) * log_uniform(6, 40)) * uniform(0.2, 0.9) if chance(0.6) else (field - uniform(0.2, 1)) * 15
    return mix(image, flat(surface_colour() * uniform(0.3, 1)), marks)


def tiles():
    image = choice([stone, stone, speckled, plain])()
    width = int(log_uniform(25, 380))
    height, stagger = int(width * choice([1, 1, 0.5, uniform(0.4, 1)])), choice([0, 0, 0.5])
    grout, joint, variety = choice([dark_colour, surface_colour])(), randint(1, 3 + width // 30), log_uniform(0.02, 0.5)
    for row, top in enumerate(range(-randint(0, height), SIZE, height)):
        for left in range(-int(width * (0.3 + stagger * (row % 2))), SIZE, width):
            tile = image[max(top, 0) : max(top + height, 0), max(left, 0) : max(left + width, 0)]
            tile[:] = np.clip(tile * np.float32(1 + uniform(-variety, variety)), 0, 255)
            box(image, left, top, width, height, grout, joint)
    return image


def keyboard():
    image = plain()
    body = dark_colour() if chance(0.7) else surface_colour()
    keys, pitch, top = (dark_colour() if chance(0.7) else surface_colour()) + 15, randint(22, 90), randint(0, 250)
    box(image, 0, top - 15, SIZE, pitch * 6 + 25, body)
    for row in range(6):
        for left in range(-randint(0, pitch), SIZE, pitch):
            box(image, left, top + row * pitch, pitch * 0.82, pitch * 0.82, keys)
            at = (left + pitch // 5, top + row * pitch + pitch // 2)
            cv2.putText(image, chr(randint(48, 90)), at, 0, pitch / 90, (200 if keys.mean() < 110 else 40,) * 3)
    return image


def room():
    """Furniture, doors and windows behind something held up."""
    image = plain()
    for _ in range(randint(5, 30)):
        x, y, colour = uniform(-100, SIZE), uniform(-100, SIZE), surface_colour()
        box(image, x, y, log_uniform(8, 600), log_uniform(8, 600), colour, choice([-1, -1, -1, 2, 6]))
        if chance(0.3):
            oval(image, np.random.rand(2) * SIZE, (log_uniform(5, 200), log_uniform(5, 200)), dark_colour(), uniform(0, 180))
        if chance(0.2):
            stroke(image, np.random.rand(2, 2) * SIZE, surface_colour(), randint(1, 8))
    image = lit(image, 1 + fractal(SIZE, SIZE, 3, octaves=3) * 0.15)
    return cv2.GaussianBlur(image, (0, 0), log_uniform(0.5, 4))


def any_surface():
    makers = {plain: 3, speckled: 2, wood: 5, cloth: 3, stone: 2, tiles: 2.5, keyboard: 1, room: 2.5}
    return picture(SIZE, SIZE) if chance(0.06) else choices(list(makers), makers.values())[0]()
