"""Things on the desk and in front of the page, drawn straight onto a scene."""
from random import choice, randint, uniform

import numpy as np
from paint import any_colour, chance, corners_of, dark_colour, heading, log_uniform, oval, pale_colour, polygon, skin_colour
from paint import stroke, turned


def object_colour():
    return choice([any_colour, any_colour, dark_colour, dark_colour, pale_colour])()


def pen(scene, at, size):
    along, thickness = heading(uniform(0, 7)) * size * uniform(0.2, 0.45), size * uniform(0.025, 0.11)
    stroke(scene, [at - along + 2, at + along + 2], dark_colour() + 30, thickness)
    stroke(scene, [at - along, at + along], object_colour(), thickness)
    stroke(scene, [at + along * uniform(0.2, 0.7), at + along], object_colour(), thickness * 1.1)


def cable(scene, at, size):
    steps = np.linspace(-1, 1, 50)
    angles = uniform(0, 7) + np.sin(steps * uniform(1, 6) + uniform(0, 7)) * uniform(0.1, 1.3)
    path = np.cumsum(heading(angles).T * size * uniform(0.03, 0.08), 0)
    stroke(scene, path - path[25] + at, dark_colour() if chance(0.8) else pale_colour(), size * uniform(0.008, 0.035))


def round_thing(scene, at, size):
    radius, squash, angle = size * log_uniform(0.04, 0.28), uniform(0.55, 1), uniform(0, 180)
    for scale in [1, 0.85, 0.5][: randint(1, 3)]:
        oval(scene, at + np.random.randn(2) * radius * 0.1, (radius * scale, radius * scale * squash), object_colour(), angle)


def slab(scene, at, size):
    outline = turned((corners_of(1, uniform(0.2, 1)) - 0.4) * size * log_uniform(0.1, 0.7), uniform(0, 7))
    polygon(scene, at + outline, object_colour())
    if chance(0.5):
        polygon(scene, at + outline * uniform(0.5, 0.9), object_colour())


def any_thing(scene, at, size):
    choice([pen, pen, cable, round_thing, slab])(scene, at, size)


def hand(scene, quad, finger):
    """Draws the palm and fingers that go behind the page, and returns a function that draws the thumb in front."""
    side, skin = randint(0, 3), skin_colour()
    grip = quad[side] + (quad[(side + 1) % 4] - quad[side]) * uniform(0, 1)
    outward = np.arctan2(*(grip - quad.mean(0))[::-1]) + uniform(-0.6, 0.6)
    palm = grip + heading(outward) * finger * uniform(1.8, 3.2)

    def limb(start, end, thickness):
        for scale, shade in ((1, 0.72), (0.8, 0.88), (0.5, 1)):
            stroke(scene, [start, end], skin * shade, thickness * scale)

    limb(palm, palm + heading(outward + uniform(-0.6, 0.6)) * 700, finger * 3.2)
    for spread in np.linspace(0.2, 1.2, 4) * choice([-1, 1]):
        limb(palm, palm - heading(outward + spread) * finger * uniform(3.5, 6), finger)
    oval(scene, palm, (finger * 1.7, finger * 1.7), skin * 0.92)
    return lambda: limb(palm, grip - heading(outward) * finger * uniform(-0.3, 1.4), finger * 1.1)
