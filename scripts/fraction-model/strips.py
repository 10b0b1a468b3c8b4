"""Renders labelled training strips: short runs of recipe text, degraded like a photo of print."""

import io
import random
from collections import defaultdict
from dataclasses import dataclass
from functools import lru_cache
from pathlib import Path

import numpy as np
from fontTools.ttLib import TTFont
from PIL import Image, ImageDraw, ImageFilter, ImageFont

STRIP_HEIGHT = 32
STRIP_WIDTH = 96
COLUMN_WIDTH = 4
COLUMN_COUNT = STRIP_WIDTH // COLUMN_WIDTH
IGNORED_LABEL = -100

FRACTION_DIGITS = {"½": "12", "¼": "14", "¾": "34", "⅓": "13", "⅔": "23", "⅛": "18", "⅜": "38", "⅝": "58", "⅞": "78"}
FRACTION_WEIGHTS = [6, 5, 4, 4, 4, 3, 1, 1, 1]
# Index 0 is every other character. Keep in step with FRACTION_MODEL_CLASSES in the app.
CLASSES = " ½¼¾⅓⅔⅛⅜⅝⅞0123456789/"

FONT_SIZE = 40
CANVAS_SIZE = (420, 130)
BASELINE = 80
WORDS = (
    "cup cups c. C. t. T. tsp. Tbsp. teaspoon tablespoons lb. lbs. oz. pound pint quart inch g kg ml fl to or and of "
    "sugar flour butter eggs milk salt baking powder vanilla chopped onion finely juice yolks pepper Bake Mix Add "
    "hours minutes Serves Makes Yield Quick Jelly Waffles Zest Kitchen Vinegar Lemon Honey Pie Rye Nut Dough Glaze "
    "w/ and/or & % 100% 2% x * - : ; ! ? \" ' (about $ # @ 350° °F ® • ... No."
).split()


@dataclass(frozen=True)
class Face:
    path: str
    characters: frozenset[str]


def find_font_families(font_directory: Path) -> list[list[Face]]:
    """Groups the Latin text faces under font_directory by family, so that large families do not dominate."""
    families = defaultdict(list)
    for path in sorted(font_directory.rglob("*.[ot]tf")):
        if not path.is_file() or any(word in path.name for word in ("Symbol", "D050000L", "Initials", "_I.", "_K.")):
            continue
        font = TTFont(path, lazy=True)
        characters = frozenset(chr(code) for code in font.getBestCmap() or {} if code < 0x2200)
        if characters.issuperset("0123456789/azAZ"):
            families[font["name"].getBestFamilyName()].append(Face(str(path), characters))
    return list(families.values())


@lru_cache(maxsize=4096)
def load_font(path: str, size: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(path, size, layout_engine=ImageFont.Layout.BASIC)


def generate_token(rng: random.Random, fraction_probability: float) -> str:
    if rng.random() < fraction_probability:
        whole = rng.choice(["", "", "", "", "(", "1", "1", "1 ", "2", str(rng.randint(1, 12))])
        return whole + rng.choices(list(FRACTION_DIGITS), FRACTION_WEIGHTS)[0]
    kind = rng.random()
    if kind < 0.15:
        return rng.choice(["", "", "1 ", "2 ", "1-"]) + "/".join(rng.choice(list(FRACTION_DIGITS.values())))
    if kind < 0.45:
        return str(rng.choice([1, rng.randint(1, 9), rng.randint(1, 9), rng.randint(10, 40), rng.randint(10, 999)]))
    word = rng.choice(WORDS)
    return word.upper() if rng.random() < 0.2 else word


def draw_composed_fraction(draw: ImageDraw.ImageDraw, rng: random.Random, face: Face, sign: str, x: float) -> float:
    """Draws sign from reduced digits, diagonal or stacked, and returns its advance width."""
    numerator, denominator = FRACTION_DIGITS[sign]
    font = load_font(face.path, rng.choice([20, 23, 26, 29]))
    digit_width = font.getlength("2")
    digit_height = -font.getbbox("8", anchor="ls")[1]
    stroke_width = rng.choice([1, 2, 2, 3])
    if rng.random() < 0.22:
        bar_y = BASELINE - rng.uniform(10, 14)
        center = x + digit_width / 2 + 2
        draw.text((center, bar_y - 3), numerator, 255, font, "mb")
        draw.text((center, bar_y + 3), denominator, 255, font, "mt")
        draw.line((x + 1, bar_y, x + digit_width + 3, bar_y), 255, min(stroke_width, 2))
        return digit_width + 4
    top = BASELINE - rng.uniform(26, 32)
    bottom = BASELINE + rng.uniform(0, 7)
    width = 2 * digit_width + rng.uniform(0, 10)
    slant = rng.uniform(5, 13)
    draw.text((x, top + digit_height), numerator, 255, font, "ls")
    draw.text((x + width, bottom), denominator, 255, font, "rs")
    draw.line((x + width / 2 - slant, bottom, x + width / 2 + slant, top), 255, stroke_width)
    return width


def draw_text(draw: ImageDraw.ImageDraw, rng: random.Random, face: Face, text: str) -> list[tuple[float, float]]:
    """Draws text on the baseline and returns the horizontal span of each character."""
    font = load_font(face.path, FONT_SIZE)
    tracking = rng.uniform(-1.5, 2.5)
    spans = []
    x = 90.0
    for character in text:
        if x > CANVAS_SIZE[0] or character == " ":
            width = rng.uniform(5, 26) if rng.random() < 0.9 else rng.uniform(26, 70)
        elif character in FRACTION_DIGITS and (character not in face.characters or rng.random() < 0.4):
            width = draw_composed_fraction(draw, rng, face, character, x)
        else:
            draw.text((x, BASELINE), character, 255, font, "ls")
            width = font.getlength(character)
        spans.append((x, x + width))
        x += width + tracking
    return spans


def draw_neighbors(draw: ImageDraw.ImageDraw, rng: random.Random, face: Face) -> None:
    """Draws the adjacent lines and ruling that a loose crop includes."""
    for direction in (-1, 1):
        if rng.random() < 0.4:
            position = (rng.uniform(40, 130), BASELINE + direction * rng.uniform(38, 52))
            draw.text(position, " ".join(rng.choices(WORDS, k=3))[:12], 255, load_font(face.path, FONT_SIZE), "ls")
    if rng.random() < 0.12:
        y = BASELINE + rng.uniform(0, 10)
        draw.line((0, y, CANVAS_SIZE[0], y), rng.randint(60, 255), rng.randint(1, 2))


def draw_margin_mark(draw: ImageDraw.ImageDraw, rng: random.Random) -> None:
    """Sometimes draws a column rule, the paper's edge or a bullet, none of which is a digit."""
    right = rng.uniform(45, 82)
    kind = rng.random()
    if kind < 0.2:
        draw.rectangle((right - rng.choice([1, 2, 3, 5, 8, 80]), 0, right, CANVAS_SIZE[1]), rng.randint(100, 255))
    elif kind < 0.32:
        size = rng.uniform(8, 28)
        bounds = (right - size, BASELINE - 13 - size / 2, right, BASELINE - 13 + size / 2)
        rng.choice([draw.rectangle, draw.ellipse])(bounds, rng.choice([0, 255]), 255, 2)


def degrade_image(image: Image.Image, rng: random.Random) -> np.ndarray:
    """Applies ink spread, low resolution, noise and JPEG loss to a white-on-black crop."""
    noise = np.random.default_rng(rng.getrandbits(32))
    gain, gamma = rng.uniform(1, 2.5), rng.uniform(0.7, 1.6)
    image = image.filter(ImageFilter.GaussianBlur(rng.uniform(0.2, 1.1)))
    image = image.point((np.minimum(1, gain * np.linspace(0, 1, 256) ** gamma) * 255).astype(int).tolist())
    scale = rng.uniform(12, 40) / FONT_SIZE
    image = image.resize((round(image.width * scale), round(image.height * scale)), Image.BILINEAR)
    ink = np.asarray(image.filter(ImageFilter.GaussianBlur(rng.uniform(0, 1.2) * scale))) / 255
    ink = ink * (1 - rng.uniform(0, 0.5) * noise.random(ink.shape))
    paper = rng.uniform(150, 250) + np.linspace(0, rng.uniform(-20, 20), ink.shape[1])
    pixels = paper * (1 - rng.uniform(0.5, 1) * ink) + noise.normal(0, rng.uniform(0, 8), ink.shape)
    if rng.random() < 0.08:
        pixels = 255 - pixels
    encoded = io.BytesIO()
    Image.fromarray(pixels.clip(0, 255).astype(np.uint8)).save(encoded, "JPEG", quality=rng.randint(35, 95))
    return np.asarray(Image.open(encoded).resize((STRIP_WIDTH, STRIP_HEIGHT), Image.BILINEAR))


def label_columns(text: str, spans: list[tuple[float, float]], left: float, width: float) -> np.ndarray:
    """Labels the columns under each character. A character that the crop cuts is left out of the loss."""
    labels = np.zeros(COLUMN_COUNT, np.int64)
    centers = left + (np.arange(COLUMN_COUNT) + 0.5) * width / COLUMN_COUNT
    for character, (start, end) in zip(text, spans):
        if character in CLASSES[1:]:
            is_cut = start < left or end > left + width
            labels[(centers >= start + 1) & (centers <= end - 1)] = IGNORED_LABEL if is_cut else CLASSES.index(character)
    return labels


def render_strip(families: list[list[Face]], seed: int) -> tuple[np.ndarray, np.ndarray]:
    """Returns one strip's grey pixels and its column labels."""
    rng = random.Random(seed)
    face = rng.choice(rng.choice(families))
    prefix = "" if rng.random() < 0.5 else generate_token(rng, 0.05)[-4:] + " "
    text = prefix + generate_token(rng, 0.58) + rng.choice([" ", " ", " ", " ", "", "-"]) + rng.choice(WORDS)
    canvas = Image.new("L", CANVAS_SIZE)
    draw = ImageDraw.Draw(canvas)
    spans = draw_text(draw, rng, face, text)
    draw_neighbors(draw, rng, face)
    draw_margin_mark(draw, rng)

    top, bottom = BASELINE - rng.uniform(29, 46), BASELINE + rng.uniform(4, 20)
    width = (bottom - top) * STRIP_WIDTH / STRIP_HEIGHT * rng.uniform(0.8, 1.3)
    left = max(0, spans[len(prefix)][0] - rng.uniform(0.05, 0.5) * width)
    canvas = canvas.rotate(rng.gauss(0, 1.2), Image.BILINEAR, center=(left + width / 2, BASELINE))
    crop = canvas.crop((round(left), round(top), round(left + width), round(bottom)))
    return degrade_image(crop, rng), label_columns(text, spans, left, width)
