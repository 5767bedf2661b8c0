export const FONTS = {
  handwritten: 'ShantellSans_700Bold',
  regular: 'Nunito_600SemiBold',
  bold: 'Nunito_800ExtraBold',
};

/**
 * `maxScale` caps the system text size. Reading text doubles; text that is already large grows less.
 * Phones clip Shantell Sans at a line height below 1.25.
 */
export const TEXT_VARIANTS = {
  displayTime: { fontFamily: FONTS.handwritten, fontSize: 66, lineHeight: 83, maxScale: 1 },
  cardTime: { fontFamily: FONTS.handwritten, fontSize: 44, lineHeight: 55, maxScale: 1 },
  status: { fontFamily: FONTS.handwritten, fontSize: 36, lineHeight: 46, maxScale: 1.1 },
  title: { fontFamily: FONTS.handwritten, fontSize: 30, lineHeight: 38, maxScale: 1.25 },
  heading: { fontFamily: FONTS.handwritten, fontSize: 21, lineHeight: 28, maxScale: 1.6 },
  button: { fontFamily: FONTS.handwritten, fontSize: 19, lineHeight: 25, maxScale: 1.5 },
  section: { fontFamily: FONTS.handwritten, fontSize: 17, lineHeight: 23, maxScale: 2 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22, maxScale: 2 },
  bodyBold: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22, maxScale: 2 },
  detail: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19, maxScale: 2 },
  detailBold: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 19, maxScale: 2 },
  caption: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16, maxScale: 1.5 },
};

export type TextVariant = keyof typeof TEXT_VARIANTS;
