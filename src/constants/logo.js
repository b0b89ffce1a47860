/** SVG geometry of the logo, in view box units. */
export const logoGeometry = {
  size: 64,
  cornerRadius: 18,
  strokeWidth: 7,
  path: 'M13 27 L22 45 L31 31 L39 45 L52 18',
};
