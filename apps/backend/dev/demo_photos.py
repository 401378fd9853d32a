"""Draws the demo photos: a foot seen from above, with a swollen big toe joint."""

from functools import cache
from io import BytesIO

from PIL import Image, ImageChops, ImageDraw, ImageFilter, ImageOps

SIZE = (900, 1200)
SHEET_COLORS = ("#dfe7ea", "#b4c3ca")
SHADOW_COLOR = "#8497a1"
SKIN_COLOR = "#e6b896"
SKIN_EDGE_COLOR = "#a8704f"
INFLAMED_COLOR = "#d2504a"
NAIL_COLOR = "#f5dccd"

Circle = tuple[float, float, float]

BIG_TOE_JOINT = (345, 420)
# Each segment is a pair of (x, y, radius) circles and the shape that connects them.
TOE_SEGMENTS: list[tuple[Circle, Circle]] = [
    ((340, 205, 60), (350, 400, 56)),
    ((450, 205, 36), (440, 400, 36)),
    ((527, 240, 33), (505, 420, 34)),
    ((594, 290, 30), (565, 450, 32)),
    ((650, 362, 27), (620, 490, 34)),
]
FOOT_SEGMENTS: list[tuple[Circle, Circle]] = [
    ((385, 440, 105), (560, 500, 100)),
    ((385, 450, 105), (440, 950, 115)),
    ((550, 510, 110), (480, 950, 115)),
    ((460, 930, 135), (465, 1300, 150)),
]


@cache
def draw_foot_photo(swelling: float, *, is_left: bool) -> bytes:
    """Return a JPEG. `swelling` ranges from 0 (none) to 1 (severe)."""
    outline = Image.new("L", SIZE)
    draw = ImageDraw.Draw(outline)
    for start, end in TOE_SEGMENTS + FOOT_SEGMENTS:
        _draw_segment(draw, start, end)
    _draw_segment(draw, (*BIG_TOE_JOINT, 70 + 42 * swelling), (390, 640, 90))
    # A blur followed by a threshold rounds the corners where segments meet.
    outline = _apply_blur(_apply_blur(outline, 6).point(lambda level: 255 * (level > 150)), 1)

    inflammation = Image.new("L", SIZE)
    ImageDraw.Draw(inflammation).circle(BIG_TOE_JOINT, 70 + 55 * swelling, round(235 * swelling))
    skin = ImageOps.colorize(_apply_blur(outline, 22), SKIN_EDGE_COLOR, SKIN_COLOR, blackpoint=70)

    photo = ImageOps.colorize(Image.linear_gradient("L").resize(SIZE), *SHEET_COLORS)
    photo.paste(SHADOW_COLOR, mask=_apply_blur(ImageChops.offset(outline, 26, 0), 26))
    photo.paste(skin, mask=outline)
    photo.paste(INFLAMED_COLOR, mask=ImageChops.multiply(_apply_blur(inflammation, 48), outline))
    for (x, y, radius), _ in TOE_SEGMENTS:
        nail = (x - 0.55 * radius, y - 0.7 * radius, x + 0.55 * radius, y + 0.35 * radius)
        ImageDraw.Draw(photo).rounded_rectangle(nail, 0.4 * radius, NAIL_COLOR)

    jpeg = BytesIO()
    (ImageOps.mirror(photo) if is_left else photo).save(jpeg, "JPEG", quality=88)
    return jpeg.getvalue()


def _draw_segment(draw: ImageDraw.ImageDraw, start: Circle, end: Circle) -> None:
    for percent in range(101):
        x, y, radius = (a + (b - a) * percent / 100 for a, b in zip(start, end, strict=True))
        draw.circle((x, y), radius, fill=255)


def _apply_blur(image: Image.Image, radius: float) -> Image.Image:
    return image.filter(ImageFilter.GaussianBlur(radius))
