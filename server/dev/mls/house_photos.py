"""Draws a house for each invented listing. Coordinates are on a 400 by 300 grid."""

from dataclasses import dataclass
from functools import cache
from io import BytesIO

from PIL import Image, ImageDraw, ImageOps

# Drawn at twice the output size, because Pillow's shapes have no antialiasing.
SCALE = 3
OUTPUT_SIZE = (600, 450)
GROUND_Y = 226
GLASS_COLOR = "#2c4a68"
TRIM_COLOR = "#f8f6f0"

Point = tuple[float, float]


@dataclass(frozen=True)
class Palette:
    sky: str
    horizon: str
    wall: str
    roof: str
    door: str


PALETTES = [
    Palette("#b4dde6", "#eaf6f4", "#7f9db9", "#2f3b4a", "#f0c05a"),
    Palette("#a9d2f3", "#ecf5fc", "#cdbfa6", "#55483e", "#2f5d50"),
    Palette("#f7c9a3", "#fdf0dc", "#8fa68c", "#3d3a36", "#a8432f"),
    Palette("#cdc8ee", "#f6eef4", "#ead490", "#5a4a40", "#34506b"),
    Palette("#b7d9f5", "#f2f8fc", "#9a4f3f", "#33302f", "#24394d"),
    Palette("#bfe0ea", "#f4f7ee", "#56667a", "#262e38", "#d9823b"),
    Palette("#a6d0f0", "#eef7fd", "#c7d3da", "#39424e", "#1f4e79"),
    Palette("#b5d8f7", "#eef6fd", "#eeeae0", "#3a4556", "#2d3948"),
    Palette("#f8cfae", "#fdf1e2", "#b8664c", "#3b322d", "#2f2a27"),
]


class Canvas:
    def __init__(self, palette: Palette) -> None:
        gradient = Image.linear_gradient("L").resize((400 * SCALE, 300 * SCALE))
        self.image = ImageOps.colorize(gradient, palette.sky, palette.horizon, whitepoint=190)
        self._draw = ImageDraw.Draw(self.image, "RGBA")

    def fill_rectangle(self, left: float, top: float, width: float, height: float, color: str) -> None:
        self.fill_polygon(
            [(left, top), (left + width, top), (left + width, top + height), (left, top + height)], color
        )

    def fill_polygon(self, points: list[Point], color: str) -> None:
        self._draw.polygon([(x * SCALE, y * SCALE) for x, y in points], color)

    def fill_circle(self, x: float, y: float, radius: float, color: str) -> None:
        self._draw.circle((x * SCALE, y * SCALE), radius * SCALE, color)


@cache
def draw_house_photo(index: int) -> bytes:
    """Return a JPEG. Consecutive indexes differ in both colour and shape."""
    palette = PALETTES[index % len(PALETTES)]
    canvas = Canvas(palette)
    _draw_landscape(canvas, index)
    (_draw_cottage, _draw_gabled_house, _draw_colonial, _draw_cottage)[index % 4](canvas, palette)
    for x in (108, 128, 148, 252, 272, 292):
        canvas.fill_circle(x, GROUND_Y, 11, "#3f7550" if x % 40 < 20 else "#4c8659")
    output = BytesIO()
    canvas.image.resize(OUTPUT_SIZE, Image.Resampling.BOX).save(output, "JPEG", quality=88)
    return output.getvalue()


def _draw_landscape(canvas: Canvas, index: int) -> None:
    cloud_x = 44 + index % 2 * 280
    for x_offset, y, radius in ((0, 52, 12), (17, 45, 17), (36, 52, 12), (18, 54, 10)):
        canvas.fill_circle(cloud_x + x_offset, y, radius, "#ffffff")
    for x, y, radius, color in (
        (0, 196, 44, "#86b08f"),
        (400, 190, 50, "#86b08f"),
        (52, 166, 48, "#4d805a"),
        (352, 180, 40, "#3f6f4f"),
    ):
        canvas.fill_rectangle(x - 4, y, 8, GROUND_Y - y, "#5b4636")
        canvas.fill_circle(x, y, radius, color)
    canvas.fill_rectangle(0, GROUND_Y, 400, 74, "#6fa366")
    canvas.fill_polygon([(92, GROUND_Y), (308, GROUND_Y), (332, 242), (84, 242)], "#00000018")
    canvas.fill_polygon([(184, GROUND_Y), (216, GROUND_Y), (244, 300), (156, 300)], "#ddd6c8")


def _draw_cottage(canvas: Canvas, palette: Palette) -> None:
    _draw_wall(canvas, palette, 96, 138, 208)
    canvas.fill_rectangle(250, 52, 18, 40, "#8a5a48")
    canvas.fill_polygon([(78, 140), (126, 70), (274, 70), (322, 140)], palette.roof)
    canvas.fill_polygon([(176, 130), (176, 100), (200, 80), (224, 100), (224, 130)], palette.wall)
    _draw_window(canvas, 189, 101, 22, 23)
    for left in (118, 242):
        _draw_window(canvas, left, 160, 40, 38)
    _draw_door(canvas, palette)


def _draw_colonial(canvas: Canvas, palette: Palette) -> None:
    _draw_wall(canvas, palette, 100, 96, 200)
    canvas.fill_rectangle(128, 42, 16, 36, "#8a5a48")
    canvas.fill_polygon([(86, 98), (122, 56), (278, 56), (314, 98)], palette.roof)
    for left, top in ((124, 112), (186, 112), (248, 112), (124, 170), (248, 170)):
        canvas.fill_rectangle(left - 11, top - 2, 50, 36, palette.roof)
        _draw_window(canvas, left, top, 28, 32)
    canvas.fill_polygon([(172, 168), (200, 152), (228, 168)], palette.roof)
    _draw_door(canvas, palette)


def _draw_gabled_house(canvas: Canvas, palette: Palette) -> None:
    _draw_wall(canvas, palette, 224, 152, 90)
    canvas.fill_polygon([(210, 112), (300, 112), (326, 154), (210, 154)], palette.roof)
    _draw_wall(canvas, palette, 94, 116, 136)
    canvas.fill_polygon([(94, 126), (94, 116), (162, 58), (230, 116), (230, 126)], palette.wall)
    canvas.fill_polygon([(78, 120), (162, 44), (246, 120), (237, 129), (162, 62), (87, 129)], palette.roof)
    _draw_window(canvas, 146, 104, 32, 32)
    _draw_window(canvas, 114, 166, 50, 36)
    _draw_window(canvas, 252, 172, 40, 30)
    _draw_door(canvas, palette)


def _draw_wall(canvas: Canvas, palette: Palette, left: int, top: int, width: int) -> None:
    canvas.fill_rectangle(left, top, width, GROUND_Y - top, palette.wall)
    for siding_y in range(top + 9, GROUND_Y, 9):
        canvas.fill_rectangle(left, siding_y, width, 0.6, "#00000016")
    canvas.fill_rectangle(left, top, width, 8, "#00000022")


def _draw_window(canvas: Canvas, left: int, top: int, width: int, height: int) -> None:
    canvas.fill_rectangle(left - 3, top - 3, width + 6, height + 6, TRIM_COLOR)
    canvas.fill_rectangle(left, top, width, height, GLASS_COLOR)
    canvas.fill_polygon([(left, top), (left + width * 0.7, top), (left, top + height * 0.8)], "#ffffff24")
    canvas.fill_rectangle(left + width / 2 - 1, top, 2, height, TRIM_COLOR)
    canvas.fill_rectangle(left, top + height / 2 - 1, width, 2, TRIM_COLOR)


def _draw_door(canvas: Canvas, palette: Palette) -> None:
    canvas.fill_rectangle(182, 168, 36, GROUND_Y - 168, TRIM_COLOR)
    canvas.fill_rectangle(186, 172, 28, GROUND_Y - 172, palette.door)
    canvas.fill_circle(209, 200, 1.6, TRIM_COLOR)
    canvas.fill_rectangle(178, GROUND_Y - 2, 44, 6, "#bfb8aa")
