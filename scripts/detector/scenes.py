"""Made-up photos of pages, of flat scans and of things that are no page at all."""
from random import choice, choices, gauss, randint, uniform

import clutter
import cv2
import documents
import numpy as np
import surfaces
from paint import Pool, chance, corners_of, filled, heading, lit, log_uniform, mix, noise, picture, polygon, tinted, turned

FRAMES = [(640, 480), (480, 640), (480, 640), (640, 360), (360, 640), (560, 560)]
SURFACES = Pool(surfaces.any_surface, 14)
ARTWORK = {"sheet": Pool(documents.sheet, 8), "receipt": Pool(documents.receipt, 8), "card": Pool(documents.card, 6)}


def surface(width, height):
    texture = SURFACES.draw()
    angle = uniform(0, 7) if chance(0.4) else randint(0, 3) * np.pi / 2 + gauss(0, 0.08)
    view = turned((corners_of(width, height) - [width / 2, height / 2]) * uniform(0.6, 1.15), angle)
    view += np.random.randn(4, 2) * 25 + np.random.randn(2) * 40 + surfaces.SIZE / 2
    matrix = cv2.getPerspectiveTransform(np.float32(view), corners_of(width, height))
    image = cv2.warpPerspective(texture, matrix, (width, height), borderMode=cv2.BORDER_REFLECT)
    return tinted(image, uniform(0.75, 1.2), 0.03)


def colour_of(page):
    return np.percentile(page[::16, ::16].reshape(-1, 3), 75, 0)


def pose(page, width, height, busy):
    """Where a camera sees the page's corners: mostly well inside the frame, sometimes tight or partly out."""
    framing = choices(["loose", "tight", "out"], [72, 20, 8])[0] if not busy else "loose"
    while True:
        flat = (corners_of(*page.shape[1::-1]) - np.array(page.shape[1::-1]) / 2) / max(page.shape)
        spin = uniform(0, 7) if chance(0.22) else gauss(0, choice([0.03, 0.1, 0.25]))
        tilt, axis = abs(gauss(0, choice([0.12, 0.3, 0.5]))), uniform(0, 7)
        if framing == "tight":
            spin, tilt = spin * 0.15, tilt * 0.4
        lying_across = (page.shape[1] > page.shape[0]) != (width > height)
        if lying_across and chance(0.95 if framing == "tight" else 0.2):
            spin += np.pi / 2
        x, y = turned(flat, spin - axis).T
        depth = 1 + y * np.sin(tilt) / uniform(0.9, 2.2)
        quad = turned(np.c_[x, y * np.cos(tilt)] / depth[:, None], axis)
        quad -= quad.min(0)
        fill = {"loose": uniform(0.4, 0.8 if busy else 0.94), "tight": uniform(0.9, 1), "out": uniform(0.85, 1.12)}[framing]
        quad *= fill * min(np.array([width, height]) / quad.max(0))
        if framing == "tight" and chance(0.5):
            quad *= np.minimum(1.15, uniform(0.93, 1) * np.array([width, height]) / quad.max(0))
        quad += (np.array([width, height]) - quad.max(0)) * np.random.beta(2.5, 2.5, 2)
        if framing == "out":
            quad += np.random.randn(2) * 30
        if tilt < 0.95 and cv2.contourArea(np.float32(quad)) > 0.04 * width * height:
            return np.float32(quad)


def handled(page, kind):
    """The artwork as a used object, with opacity: rounded, torn, creased or curled. A margin leaves room to bend."""
    height, width = page.shape[:2]
    alpha, margin = np.full((height, width), 255, np.uint8), 24
    if kind == "card" and chance(0.8):
        radius = randint(10, 26)
        alpha[:] = 0
        inner = corners_of(width - 2 * radius - 1, height - 2 * radius - 1) + radius
        cv2.polylines(cv2.fillConvexPoly(alpha, np.int32(inner), 255), [np.int32(inner)], True, 255, 2 * radius)
    if kind == "receipt" and chance(0.5):
        for end in (alpha, alpha[::-1]):
            end[:8][np.arange(8)[:, None] < noise(width, 1, randint(5, 60)) * uniform(0.5, 2.5) + 1] = 0
    worn = chance({"sheet": 0.25, "receipt": 0.75, "card": 0}[kind])
    if worn:
        shade = np.ones((height // 3, width // 3), np.float32)
        for _ in range(int(log_uniform(1, 40))):
            facet = np.zeros_like(shade)
            polygon(facet, np.random.rand(2) * shade.shape[::-1] + np.random.randn(3, 2) * log_uniform(8, 90), [uniform(-0.15, 0.06)])
            shade += facet
        for _ in range(randint(0, 2)):
            shade[randint(0, len(shade) - 1) :] *= uniform(0.85, 1.08)
        for end in (shade, shade[::-1]):
            if chance(0.3):
                end[: randint(3, 20)] *= uniform(0.65, 1.05)
        page = lit(page, cv2.blur(shade, (randint(1, 6),) * 2))
    sprite = cv2.copyMakeBorder(page, *[margin] * 4, cv2.BORDER_REPLICATE)
    sprite = cv2.merge([*cv2.split(sprite), cv2.copyMakeBorder(alpha, *[margin] * 4, cv2.BORDER_CONSTANT)])
    if worn:
        size, sway = sprite.shape[1::-1], log_uniform(0.7, 3.5)
        x, y = np.meshgrid(*(np.arange(length, dtype=np.float32) for length in size))
        x += noise(*size, 2, randint(2, 14)) * sway
        y += noise(*size, randint(2, 6), 2) * sway
        sprite = cv2.remap(sprite, x, y, cv2.INTER_LINEAR)
    return sprite, corners_of(width, height) + margin


def lay(scene, page, kind, quad):
    """Puts a page on the scene, with the thin shadow that is often its only outline."""
    sprite, outline = handled(page, kind)
    if cv2.contourArea(np.float32(quad)) < 0.4 * cv2.contourArea(outline):
        sprite = cv2.blur(sprite, (3, 3))
    left, top = np.maximum(np.int32(quad.min(0)) - 30, 0)
    right, bottom = np.maximum(np.int32(quad.max(0)) + 30, 0)
    area = scene[top:bottom, left:right]
    if min(area.shape[:2]) < 2:
        return
    size = area.shape[1::-1]
    matrix = cv2.getPerspectiveTransform(outline - 0.5, np.float32(quad - [left, top] - 0.5))
    sprite = cv2.warpPerspective(sprite, matrix, size)
    alpha = cv2.extractChannel(sprite, 3) / np.float32(255)
    under = area
    if chance(0.85):
        lifted = chance(0.55 if kind == "receipt" else 0.2)
        reach = log_uniform(3, 16) if lifted else log_uniform(0.6, 3)
        shift = np.float32(np.c_[np.eye(2), np.random.randn(2) * reach * 0.7])
        shadow = cv2.blur(cv2.warpAffine(alpha, shift, size), (int(reach * uniform(0.3, 1)) * 2 + 1,) * 2)
        under = lit(area, 1 - shadow * np.clip(1 + noise(*size, 3) * 0.5, 0, 1.5) * log_uniform(0.2 if lifted else 0.08, 0.65))
    area[:] = mix(under, cv2.cvtColor(sprite, cv2.COLOR_RGBA2RGB), alpha)


def cover(scene, outline):
    """Another surface within an outline: the floor past the desk's edge, a mat, a laptop."""
    mask = np.zeros(scene.shape[:2], np.uint8)
    polygon(mask, outline, [255])
    scene[:] = mix(scene, surface(*mask.shape[::-1]), mask / np.float32(255))


def furnish(scene, centre, size, busy):
    height, width = scene.shape[:2]
    for _ in range(choice([0, 0, 0, 1, 1, 2])):
        angle = uniform(0, 7) if chance(0.4) else randint(0, 3) * np.pi / 2 + gauss(0, 0.1)
        cover(scene, centre + turned(corners_of(2000, 4000) + [size * uniform(0.8 if busy else 0.2, 1.6 if busy else 1.3), -2000], angle))
    for _ in range(randint(3, 14) if busy else choice([0, 0, 0, 1, 3, 6])):
        clutter.any_thing(scene, np.random.rand(2) * [width, height], uniform(150, 450))


def add_neighbours(scene, page, kind, quad, busy):
    height, width = scene.shape[:2]
    centre, size = quad.mean(0), np.sqrt(cv2.contourArea(quad))
    if chance(0.07):
        outline = centre + turned((quad - centre) * np.random.uniform(1.12, 1.9, 2), gauss(0, 0.1)) + np.random.randn(2) * size * 0.04
        cover(scene, outline)
    while chance(0.45 if busy else 0.12):
        other = choice(list(ARTWORK))
        art = picture(300, 400) if chance(0.4) else ARTWORK[other].draw()
        spot = np.array(choice([(choice([0, 1]), uniform(0, 1)), (uniform(0, 1), choice([0, 1]))])) * [width, height]
        outline = (corners_of(*art.shape[1::-1]) / max(art.shape) - 0.4) * size * uniform(0.7, 1.3)
        if np.linalg.norm(spot - centre) > size * 0.95:
            lay(scene, art, other, spot + turned(outline, uniform(0, 7)))
    if kind == "sheet" and chance(0.55 if busy else 0.12):
        for _ in range(randint(1, 3)):
            outline = centre + turned(quad - centre, gauss(0, 0.07)) + np.random.randn(2) * size * 0.035
            lay(scene, filled(200, 280, colour_of(page) * uniform(0.93, 1.01)), "sheet", outline)
    elif kind != "receipt" and chance(0.05):
        step = choice([(1, 0), (-1, 0)]) if kind == "sheet" else (0, -1)
        matrix = cv2.getPerspectiveTransform(corners_of(1, 1), quad)
        facing = cv2.perspectiveTransform(np.float32([corners_of(1, 1) + step]), matrix)[0]
        if not (0 < facing.mean(0)[0] < width and 0 < facing.mean(0)[1] < height) and np.abs(facing).max() < 1500:
            lay(scene, cv2.flip(page, 1), kind, facing)


def page_scene(width, height):
    kind = choices(list(ARTWORK), [53, 17, 30])[0]
    page = tinted(ARTWORK[kind].draw(), uniform(0.9, 1.03), 0.015)
    busy = chance(0.3)
    quad, scene = pose(page, width, height, busy), surface(width, height)
    size, paper = np.sqrt(cv2.contourArea(quad)), colour_of(page)
    if chance(0.65 if busy else 0.3) and paper.min() > 150:
        desk = paper * uniform(0.8, 1.03) * (1 + np.random.randn(3) * 0.015)
        # Office paper is brightened with blue, so white desks tend to look warmer.
        desk *= 1 + np.array([0.5, 0, -1]) * uniform(-0.04, 0.12)
        texture = uniform(0, 0.7) ** 3
        scene = cv2.addWeighted(scene, texture, filled(width, height, desk - texture * np.array(cv2.mean(scene)[:3])), 1, 0)
    furnish(scene, quad.mean(0), size, busy)
    add_neighbours(scene, page, kind, quad, busy)
    held = chance(0.3 if kind == "card" else 0.14)
    thumb = held and clutter.hand(scene, quad, size * (uniform(0.14, 0.24) if kind == "card" else uniform(0.06, 0.14)))
    lay(scene, page, kind, quad)
    if thumb:
        thumb()
    if chance(0.75 if busy else 0.06):
        for _ in range(randint(1, 5)):
            at = quad.mean(0) + heading(uniform(0, 7)) * size * uniform(0.2, 0.7)
            choice([clutter.pen, clutter.pen, clutter.cable, clutter.cable, clutter.any_thing])(scene, at, size * uniform(0.7, 1.1))
    return scene, quad


def flat_scene(width, height):
    kind = choices(list(ARTWORK), [60, 15, 25])[0]
    page = ARTWORK[kind].draw()
    if kind != "card" and chance(0.15):
        page = cv2.copyMakeBorder(page, *(randint(0, 250) for _ in range(4)), cv2.BORDER_CONSTANT, value=page[0, 0].tolist())
    size = np.array(page.shape[1::-1])
    inset = np.random.rand(2, 2) * choice([0, 0, 0.02, 0.05, 0.15])
    view = (corners_of(*(1 - inset.sum(0))) + inset[0] + np.random.randn(4, 2) * inset.mean() * 0.3) * size
    matrix = cv2.getPerspectiveTransform(np.float32(view), corners_of(width, height))
    return cv2.warpPerspective(page, matrix, (width, height), borderMode=cv2.BORDER_REPLICATE)


def photograph(scene):
    """Uneven light, cast shadows, glare, colour cast, blur, sharpening, noise and compression."""
    height, width = scene.shape[:2]
    small = (width // 4, height // 4)
    light = 1 + noise(*small, randint(1, 3)) * log_uniform(0.02, 0.16)
    while chance(0.27):
        shadow = np.zeros(small[::-1], np.uint8)
        reach = np.random.uniform(25, 90, (7, 1))
        outline = heading(np.sort(np.random.rand(7)) * 6.28).T * reach if chance(0.6) else turned(corners_of(300, uniform(20, 300)), uniform(0, 7))
        polygon(shadow, np.random.rand(2) * small + outline, [255])
        light *= 1 - cv2.GaussianBlur(shadow / np.float32(255), (0, 0), log_uniform(0.4, 7)) * uniform(0.1, 0.55)
    exposure = uniform(0.75, 1.1) if chance(0.85) else uniform(0.35, 0.75)
    scene = tinted(lit(scene, light * exposure), 1, choice([0.01, 0.03, 0.06]))
    if chance(0.2):
        glare = np.clip(noise(*small, randint(1, 4)) - 0.4, 0, 1.5) ** 2 * uniform(10, 80)
        scene = cv2.add(scene, cv2.cvtColor(cv2.resize(np.uint8(glare), (width, height)), cv2.COLOR_GRAY2RGB))
    if chance(0.15):
        scene = cv2.blur(scene, choice([(1, 3), (3, 1), (1, 5), (5, 1), (7, 3), (3, 7)]))
    elif chance(0.5):
        scene = cv2.GaussianBlur(scene, (0, 0), log_uniform(0.4, 1.4))
    if chance(0.3):
        scene = cv2.addWeighted(scene, 1 + (sharpen := uniform(0.2, 1)), cv2.blur(scene, (3, 3)), -sharpen, 0)
    grain = GRAIN[randint(0, 99) :, randint(0, 99) :][:height, :width]
    scene = cv2.addWeighted(scene, 1, grain, (amount := log_uniform(0.02, 0.25)), -128 * amount)
    return cv2.imdecode(cv2.imencode(".jpg", scene[..., ::-1], [cv2.IMWRITE_JPEG_QUALITY, randint(50, 95)])[1], cv2.IMREAD_COLOR_RGB)


GRAIN = np.uint8(np.clip(np.random.default_rng(0).normal(128, 20, (740, 740, 3)), 0, 255))


def any_scene():
    """An image, its page's corners in pixels or None, and whether it is a flat scan."""
    width, height = choice(FRAMES)
    kind = choices(["page", "flat", "none"], [79, 14, 7])[0]
    if kind == "page":
        scene, quad = page_scene(width, height)
        return photograph(scene), quad, False
    if kind == "flat":
        scene = flat_scene(width, height)
        return photograph(scene) if chance(0.6) else scene, None, True
    scene = picture(width, height) if chance(0.65) else surface(width, height)
    if chance(0.3):
        furnish(scene, np.array([width, height]) / 2, 300, False)
    return photograph(scene), None, False
