// All measures are in points.

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24 };

export const OUTLINE_WIDTH = 2;
export const SHADOW_OFFSET = { x: 2, y: 3 };
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 56;

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.45;

/** Uneven radii make an outline look drawn by hand. */
export const CORNERS = {
  card: createCorners(24, 18, 26, 17),
  cardMirrored: createCorners(18, 24, 17, 26),
  control: createCorners(20, 16, 21, 15),
  tile: createCorners(11, 9, 12, 9),
  /** Clips content inside a tile's outline. iOS draws a view's children over its uneven border. */
  tileContent: createCorners(9, 7, 10, 7),
};

export interface Corners {
  borderTopLeftRadius: number;
  borderTopRightRadius: number;
  borderBottomRightRadius: number;
  borderBottomLeftRadius: number;
}

function createCorners(topLeft: number, topRight: number, bottomRight: number, bottomLeft: number): Corners {
  return {
    borderTopLeftRadius: topLeft,
    borderTopRightRadius: topRight,
    borderBottomRightRadius: bottomRight,
    borderBottomLeftRadius: bottomLeft,
  };
}
