"""Flat artwork for sheets, receipts and cards."""
import subprocess
from functools import cache
from random import choice, choices, randint, uniform

import cv2
import numpy as np
from paint import any_colour, box, chance, dark_colour, filled, hsv, log_uniform, mix, noise, oval, pale_colour, picture
from paint import skin_colour, stroke
from PIL import Image, ImageDraw, ImageFont

FONTS = sorted(subprocess.check_output(["fc-list", "-f", "%{file}\n", ":lang=en"], text=True).split("\n")[:-1])
FONTS = [path for path in FONTS if "CJK" not in path]


@cache
def ribbon(font, capitals):
    """One very long line of made-up words, from which all print is cut."""
    letters = "ABCDEHKLMNOPRSTUW0123456789" if capitals else "aaabcdeeeefghiiklmnnooprrssttuwyAT1"
    words = " ".join("".join(choices(letters, k=randint(1, 9))) for _ in range(100))
    image = Image.new("L", (6000, 32))
    ImageDraw.Draw(image).text((0, -3), words, 255, ImageFont.truetype(font, 30))
    return np.array(image)


@cache
def sized_ribbon(font, capitals, size):
    return cv2.resize(ribbon(font, capitals), (6000 * size // 32, size), interpolation=cv2.INTER_AREA)


def write(page, x, y, width, size, ink, font=None, capitals=False):
    line = sized_ribbon(font or choice(FONTS), capitals, max(3, int(size)))
    area = page[max(0, int(y)) :, max(0, int(x)) :][: len(line), : max(1, min(int(width), line.shape[1]))]
    if area.size:
        start = randint(0, line.shape[1] - area.shape[1])
        coverage = line[: len(area), start : start + area.shape[1]] / np.float32(255)
        area[:] = mix(area, filled(area.shape[1], len(area), ink), coverage)


def paste_picture(page, x, y, width, height):
    area = page[int(y) : int(y + height), int(x) : int(x + width)]
    if area.size:
        area[:] = picture(area.shape[1], len(area))


def barcode(page, x, y, width, height):
    area = page[int(y) : int(y + height), int(x) : int(x + width)]
    if area.size:
        bars = (np.random.rand(choice([1, 1, 8, 20]), randint(20, 90)) < 0.5).astype(np.float32)
        area[cv2.resize(bars, area.shape[1::-1], interpolation=cv2.INTER_NEAREST) > 0] = randint(10, 60)


def table(page, x, y, width, height, size, ink, font):
    row, edges = size * uniform(1.5, 4), [0, *sorted(np.random.rand(randint(0, 6))), 1]
    shade, striped, rule = choice([pale_colour(), hsv(0, 0, uniform(0.5, 0.9)), any_colour()]), chance(0.3), choice([1, 1, 2])
    for index, top in enumerate(np.arange(y, y + height - row, row)):
        if (index == 0 and chance(0.6)) or (striped and index % 2):
            box(page, x, top, width, row, shade)
        for left, right in zip(edges, edges[1:]):
            box(page, x + left * width, top, (right - left) * width, row, ink, rule)
            if chance(0.6):
                write(page, x + left * width + 3, top + 2, (right - left) * width * uniform(0.2, 0.8), size, ink, font)


def column(page, x, y, width, bottom, ink):
    font, size, spacing = choice(FONTS), log_uniform(4.5, 13), uniform(1.1, 2)
    kinds = {"text": 6, "title": 1.5, "gap": log_uniform(0.3, 4), "table": choice([0, 1, 8]), "picture": choice([0, 0.5, 4])}
    kinds |= {"panel": choice([0, 0, 2]), "rule": 0.7, "barcode": 0.1}
    while y < bottom - size:
        kind = choices(list(kinds), kinds.values())[0]
        height = min(bottom - y, log_uniform(25, 420 if kind == "table" else 240))
        if kind == "panel":
            box(page, x, y, width, height, choice([pale_colour, any_colour])(), choice([-1, -1, 2]))
        if kind in ("text", "panel"):
            for top in np.arange(y, y + height - size, size * spacing):
                write(page, x, top, width * (1 if chance(0.75) else uniform(0.1, 1)), size, ink, font)
        elif kind == "title":
            height = min(height, size * uniform(1.3, 5))
            write(page, x + width * uniform(0, 0.3), y, width * uniform(0.3, 0.7), height, choice([ink, any_colour()]), capitals=chance(0.5))
        elif kind == "table":
            table(page, x, y, width, height, size, ink, font)
        elif kind == "picture":
            share = choice([1, uniform(0.3, 1)])
            paste_picture(page, x + width * uniform(0, 1 - share), y, width * share, height)
        elif kind == "rule":
            height = randint(1, 5)
            box(page, x, y, width, height - 1, ink)
        elif kind == "barcode":
            height = min(height, 50)
            barcode(page, x, y, width * uniform(0.2, 0.6), height)
        y += height + size


def paper_colour():
    white = hsv(uniform(0, 1), uniform(0, 0.05), uniform(0.86, 0.98))
    cream = hsv(uniform(0.08, 0.16), uniform(0.08, 0.5), uniform(0.8, 0.97))
    return choices([white, cream, pale_colour(), any_colour()], [78, 8, 9, 5])[0]


def ink_on(paper):
    if np.mean(paper) < 100:
        return pale_colour()
    return dark_colour() + (paper * uniform(0.1, 0.5) if chance(0.3) else 0)


def bleed_band(page):
    """Colour or a picture that runs to the paper's edge, where it is easily taken for the desk."""
    height, width = page.shape[:2]
    share = log_uniform(0.03, 0.35)
    top, foot = (0, 0, width, height * share), (0, height * (1 - share), width, height)
    area = choice([top, top, foot, (0, 0, width * share, height)])
    if chance(0.3):
        return paste_picture(page, *area)
    box(page, *area, choice([any_colour, any_colour, dark_colour])())
    write(page, area[0] + 20, area[1] + 4, area[2] * uniform(0.3, 0.7), min(30, height * share * 0.6), pale_colour())


def sheet():
    width, height = int(600 / choice([1.414, 1.414, 1.294, uniform(1, 1.9)])), 600
    if chance(0.12):
        width, height = height, width
    paper = paper_colour()
    page, ink = filled(width, height, paper), ink_on(paper)
    if chance(0.04):
        page = picture(width, height)
        for _ in range(randint(2, 8)):
            write(page, 20, uniform(10, height - 40), width * uniform(0.3, 0.9), log_uniform(10, 70), choice([pale_colour, any_colour])())
        return page
    if chance(0.1):
        pitch, rule = randint(9, 24), paper * uniform(0.6, 0.9) + [-15, 0, 15]
        page[randint(0, 70) :: pitch] = np.clip(rule, 0, 255)
        if chance(0.3):
            page[:, ::pitch] = np.clip(rule, 0, 255)
        box(page, uniform(30, 80), 0, 0, height, (210, 110, 120))
        for top in range(60, randint(60, height - 10), pitch):
            xs = np.arange(uniform(5, 70), width * uniform(0.4, 1), 2)
            stroke(page, np.c_[xs, top + np.random.randn(len(xs)) * pitch / 7], ink + 40)
        return page
    margin, top, count = width * uniform(0.025, 0.17), height * uniform(0.02, 0.14), choice([1, 1, 1, 1, 2, 2, 3])
    bottom = height * (uniform(0.88, 0.98) if chance(0.7) else uniform(0.2, 0.9))
    pitch = (width - 2 * margin + 12) / count
    for index in range(count):
        column(page, margin + index * pitch, top, pitch - 12, bottom, ink)
    if chance(0.12):
        inset = margin * uniform(0.3, 0.95)
        box(page, inset, inset, width - 2 * inset, height - 2 * inset, choice([ink, any_colour()]), choice([1, 1, 2, 4, 9]))
    if chance(0.12):
        for _ in range(randint(1, 12)):
            blot = np.random.rand(2) * [width, height]
            oval(page, blot, (log_uniform(4, 50), log_uniform(4, 50)), any_colour(), uniform(0, 180))
    while chance(0.13):
        bleed_band(page)
    return page


def receipt():
    height = 640
    width, paper = int(height / log_uniform(1.3, 5)), paper_colour()
    page, ink, font = filled(width, height, paper), ink_on(paper), choice(FONTS)
    margin, size, y = width * uniform(0.03, 0.14), width / uniform(13, 32), uniform(10, 70)
    bottom, inner = height - uniform(15, 110), width - 2 * margin
    while y < bottom:
        tall = size * uniform(1.5, 3) if y < 90 and chance(0.6) else size
        if tall > size or chance(0.2):
            length = inner * uniform(0.3, 1)
            write(page, (width - length) / 2, y, length, tall, ink, font, True)
        elif chance(0.03):
            tall = min(size * 3, bottom - y)
            barcode(page, margin * 1.5, y, inner - margin, tall)
        elif chance(0.08):
            box(page, margin, y + size / 2, inner, 0, ink)
        elif chance(0.85):
            write(page, margin, y, inner * uniform(0.2, 0.7), size, ink, font, chance(0.7))
            write(page, margin + inner * 0.82, y, inner * 0.18, size, ink, font, True)
        y += tall * 1.2
    return page


def portrait(page, x, y, width):
    if chance(0.7):
        box(page, x, y, width, width * 1.3, choice([pale_colour, pale_colour, any_colour])())
    middle = x + width / 2
    oval(page, (middle, y + width * 1.12), (width * 0.48, width * 0.18), dark_colour())
    oval(page, (middle, y + width * 0.45), (width * 0.34, width * 0.38), dark_colour() * 1.5)
    oval(page, (middle, y + width * 0.6), (width * 0.28, width * 0.38), skin_colour())


def card():
    width, banknote = 480, chance(0.12)
    height = int(width / (uniform(1.9, 2.4) if banknote else choice([1.586, 1.586, 1.586, 1.42, 1.75])))
    paper = choices([pale_colour(), paper_colour(), any_colour(), dark_colour()], [50, 30, 15, 5])[0]
    page, ink = filled(width, height, paper), ink_on(paper)
    for _ in range(randint(0, 3)):
        wash = noise(width, height, randint(1, 4)) * log_uniform(0.3, 5)
        page = mix(page, filled(width, height, pale_colour()), np.clip(wash, 0, uniform(0.2, 0.9)))
    if chance(0.4):
        page = cv2.addWeighted(page, 1 - (share := uniform(0.08, 0.4)), picture(width, height), share, 0)
    if banknote:
        inset = uniform(10, 26)
        box(page, inset, inset, width - 2 * inset, height - 2 * inset, ink + 40, randint(3, 16))
        portrait(page, uniform(60, 280), height * 0.2, height * 0.48)
    elif chance(0.3):
        box(page, 0, height * uniform(0.03, 0.13), width, height * uniform(0.14, 0.26), dark_colour())
        barcode(page, uniform(15, 60), height * uniform(0.55, 0.75), uniform(150, 400), height * uniform(0, 0.2))
    else:
        while chance(0.35):
            bleed_band(page)
        if chance(0.8):
            portrait(page, choice([uniform(12, 40), uniform(12, 40), uniform(300, 330)]), height * uniform(0.12, 0.35), uniform(90, 135))
    font = choice(FONTS)
    for top in np.arange(uniform(8, 30), height - 30, uniform(18, 45)):
        left = choice([uniform(15, 40), uniform(160, 200), uniform(160, 300)])
        write(page, left, top, (width - left - 12) * uniform(0.25, 1), uniform(8, 22), ink, font, chance(0.7))
    if chance(0.3):
        for top in range(randint(2, 3)):
            write(page, 20, height - 35 - top * 24, width - 40, 19, ink, font, True)
    return page
